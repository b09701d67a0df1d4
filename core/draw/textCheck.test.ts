import { elementOf, panelOf } from '../../test/pictures';

import { checkElement, checkMessage, isReadable } from './textCheck';

const PANEL = panelOf(64, 32);

it('says when a message will be cut, unless it scrolls', () => {
    const message = { text: 'Canteen open. '.repeat(20), colour: '#ffffff', scroll: false };
    expect(checkMessage(message, PANEL).fits).toBe(false);
    expect(checkMessage({ ...message, scroll: true }, PANEL).fits).toBe(true);
});

it('says when text fits only below its chosen size, and which characters get stand-ins', () => {
    const element = elementOf({ w: 64, h: 16 }, { text: 'Kia ora 👋🏽👋🏽', fontSize: 24 });
    const check = { fits: true, fitsAtSize: false, standIns: ['👋🏽'], readable: true };
    expect(checkElement(element, '#000000', PANEL)).toEqual(check);
});

it('judges contrast by what the panel shows', () => {
    expect(isReadable('#ffff00', '#ffffff', PANEL)).toBe(false);
    expect(isReadable('#ffff00', '#ffffff', panelOf(64, 32, 'red'))).toBe(true);
    expect(isReadable('#aa0000', '#aa0000', panelOf(64, 32, 'red'))).toBe(false);
});
