import { encodeKey, encodeText, isKeyName, NO_MODIFIERS } from '@/lib/terminal/encodeKey';

const CTRL = { isCtrl: true, isAlt: false };
const ALT = { isCtrl: false, isAlt: true };

describe('encodeKey', () => {
  test.each([
    ['ArrowUp', '\x1b[A', '\x1bOA'],
    ['ArrowLeft', '\x1b[D', '\x1bOD'],
    ['Home', '\x1b[H', '\x1bOH'],
    ['PageDown', '\x1b[6~', '\x1b[6~'],
    ['F1', '\x1bOP', '\x1bOP'],
    ['F10', '\x1b[21~', '\x1b[21~'],
    ['Backspace', '\x7f', '\x7f'],
  ] as const)('encodes %s in normal and application cursor mode', (key, normal, application) => {
    expect(encodeKey(key, NO_MODIFIERS, false)).toBe(normal);
    expect(encodeKey(key, NO_MODIFIERS, true)).toBe(application);
  });

  test.each([
    ['ArrowRight', CTRL, '\x1b[1;5C'],
    ['ArrowRight', ALT, '\x1b[1;3C'],
    ['Delete', { isCtrl: true, isAlt: true, isShift: true }, '\x1b[3;8~'],
    ['Tab', { ...NO_MODIFIERS, isShift: true }, '\x1b[Z'],
    ['Backspace', ALT, '\x1b\x7f'],
    ['Backspace', CTRL, '\b'],
    ['Enter', CTRL, '\r'],
  ] as const)('encodes %s with %j', (key, modifiers, expected) => {
    expect(encodeKey(key, modifiers, true)).toBe(expected);
  });
});

describe('encodeText', () => {
  test.each([
    ['c', '\x03'],
    ['C', '\x03'],
    ['[', '\x1b'],
    [' ', '\0'],
    ['/', '\x1f'],
    ['é', 'é'],
    ['😀', '😀'],
  ])('encodes Ctrl with %j', (text, expected) => {
    expect(encodeText(text, CTRL)).toBe(expected);
  });

  test('applies modifiers to the first character only', () => {
    expect(encodeText('bd', { isCtrl: true, isAlt: true })).toBe('\x1b\x02d');
  });
});

test('isKeyName tells named keys from characters and modifiers', () => {
  expect(['Escape', 'F12', 'a', 'Shift', 'Dead'].filter(isKeyName)).toEqual(['Escape', 'F12']);
});
