import { fireEvent, screen } from '@testing-library/react-native';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { openApp, press } from '../../test/app';

const setAccess = (status) => jest.mocked(getMediaLibraryPermissionsAsync).mockResolvedValue({ status });

async function openEditor(access) {
    setAccess(access);
    await openApp();
    await press('connect-demo', 'open-ads', 'ad-new');
}

test('refused photo access disables logos with a note, and the ad can still be made', async () => {
    await openEditor('denied');
    expect(screen.getByTestId('logo-denied')).toHaveTextContent(/may not use your photos/);
    expect(screen.getByTestId('ad-logo')).toBeDisabled();
    expect(screen.getByTestId('arrange-beside')).toBeDisabled();
    fireEvent.changeText(screen.getByTestId('ad-name'), 'Bakery');
    await press('ad-save');
    expect(screen.getByTestId('ad-open')).toHaveTextContent(/Bakery/);
});

test('access that is refused while the editor is open disables logos at the next tap', async () => {
    await openEditor('granted');
    expect(screen.queryByTestId('logo-denied')).toBeNull();
    setAccess('denied');
    await press('ad-logo');
    expect(screen.getByTestId('ad-logo')).toBeDisabled();
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});
