import { nameProblem, supportProblem, wifiProblem } from '../../protocol/input';

test.each([
  ['one letter', 'a', null],
  ['24 letters between spaces', `  ${'a'.repeat(24)} `, null],
  ['24 Chinese characters', '车'.repeat(24), null],
  ['24 families', '👨‍👩‍👧‍👦'.repeat(24), null],
  ['24 flags', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'.repeat(24), null],
  ['24 accented letters', 'e\u0301'.repeat(24), null],
  ['25 letters', 'a'.repeat(25), 'too_long'],
  ['25 emoji', '🚗'.repeat(25), 'too_long'],
  ['endless marks on one letter', `e${'\u0301'.repeat(400)}`, 'too_long'],
  ['nothing', '', 'empty'],
  ['spaces', ' \u3000\t', 'empty'],
  ['invisible characters', '\u200b\u3164', 'empty'],
  ['a line break', 'a\nb', 'control_character'],
  ['a line separator', 'a\u2028b', 'control_character'],
  ['a NUL', 'a\0', 'control_character'],
  ['half of a surrogate pair', 'a\ud83d', 'control_character'],
])('a name of %s', (_, name, problem) => expect(nameProblem(name)).toBe(problem));

test.each([
  ['Garage', null, null],
  [' ', ' '.repeat(8), null],
  ['a'.repeat(32), 'a'.repeat(63), null],
  ['车'.repeat(10), '🚗'.repeat(63), null],
  ['', 'open-sesame', 'ssid_empty'],
  ['a'.repeat(33), null, 'ssid_too_long'],
  ['车'.repeat(11), null, 'ssid_too_long'],
  ['Garage', '', 'password_empty'],
  ['Garage', 'a'.repeat(7), 'password_too_short'],
  ['Garage', '🚗'.repeat(4), 'password_too_short'],
  ['Garage', 'a'.repeat(64), 'password_too_long'],
])('Wi-Fi %j with %j gives %s', (ssid, password, problem) =>
  expect(wifiProblem({ ssid, password })).toBe(problem),
);

test.each([
  ['two lines', 'Hello\nthere', null],
  ['2000 emoji', '🚗'.repeat(2000), null],
  ['2001 letters', 'a'.repeat(2001), 'too_long'],
  ['spaces', ' \n ', 'empty'],
])('a support request of %s', (_, text, problem) => expect(supportProblem(text)).toBe(problem));
