import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { type Message, messageSchema } from '../../../core/model/program';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../redux/hooks';
import { selectIsBusy } from '../../../redux/linkSlice';
import { sendMessage } from '../../../redux/signActions';
import { selectCoversGame } from '../../../redux/signSelectors';
import { draftChanged, messageSecondsChosen, selectDraft, selectMessageSeconds } from '../../../redux/signSlice';
import { Button } from '../Kit/Button';
import { Card } from '../Kit/Card';
import { Choice } from '../Kit/Choice';
import { Label } from '../Kit/Label';

import { MessageFields } from './MessageFields';
import { RecentMessages } from './RecentMessages';

const SECONDS = [5, 10, 20, 30];

function SendNote({ coversGame }: { coversGame: boolean }): ReactNode {
    const isBusy = useAppSelector(selectIsBusy);
    const running = useAppSelector((state) => state.link.status?.program?.name);
    const outcome = (): string => {
        if (isBusy) return 'Another phone has control. Take over to send.';
        if (coversGame) return 'The scores come back by themselves.';
        return running === undefined ? 'It stays until you take it down.' : `Sending stops ${running}.`;
    };
    return (
        <Label size="note" tone={isBusy ? 'caution' : 'quiet'} testID="message-note" style={{ textAlign: 'center' }}>
            {outcome()}
        </Label>
    );
}

export function QuickMessage(): ReactNode {
    const dispatch = useAppDispatch();
    const store = useAppStore();
    const [draft, setDraft] = useState(() => selectDraft(store.getState()));
    const [error, setError] = useState<string>();
    const seconds = useAppSelector(selectMessageSeconds);
    const coversGame = useAppSelector(selectCoversGame);
    const isBusy = useAppSelector(selectIsBusy);

    const change = (message: Message): void => {
        setDraft(message);
        setError(undefined);
        dispatch(draftChanged(message));
    };
    const send = (): void => {
        const { data, error } = messageSchema.safeParse(draft);
        if (!data) return setError(error.issues[0]?.message);
        dispatch(sendMessage(data));
        change({ ...draft, text: '' });
        Keyboard.dismiss();
    };
    const chooseSeconds = (chosen: number): void => void dispatch(messageSecondsChosen(chosen));
    const times = [...new Set([...SECONDS, seconds])].sort((a, b) => a - b);
    return (
        <Card title="Quick message">
            <RecentMessages typed={draft.text} onChoose={change} />
            <MessageFields
                kind="message"
                message={draft}
                error={error}
                seconds={coversGame ? seconds : null}
                onChange={change}
                onSeconds={chooseSeconds}
            >
                {coversGame && (
                    <Choice
                        label="Show it over the game for"
                        options={times.map((value) => ({ value, label: `${value} s` }))}
                        value={seconds}
                        testID="message-seconds"
                        onChange={chooseSeconds}
                    />
                )}
            </MessageFields>
            <Button kind="primary" icon="send" label="Send" disabled={isBusy} testID="message-send" onPress={send} />
            <SendNote coversGame={coversGame} />
        </Card>
    );
}
