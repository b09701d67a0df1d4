// Gestures need no root in a browser, so their library stays off the start-up path.
export { Fragment as GestureRoot } from 'react';
