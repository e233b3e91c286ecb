import { expect, test } from 'vitest';
import { readSettingsFile } from '../../../server/cli/files/settings-file';
import { commandFor } from './command';

const { fileWith } = commandFor({});
const read = content => readSettingsFile(fileWith(content));

test.each([
  'A="b#c"\nD=e=f',
  `\ufeff# Ours\r\n\r\nexport A = 'b#c' # quoted\r\n\tD=e=f\t\r\n`,
  'BLANK= \nA="b#c"\nOFF= # later\nD=e=f\u00a0',
  'A="b#c"\nD=old\nD=e=f\nA=',
])('the settings %j', async content => {
  expect(await read(content)).toEqual({ A: 'b#c', D: 'e=f' });
});

test.each(['A=se#cret', 'A: secret', 'secret', 'A="secret', 'A=“secret”'])(
  'the line %s is refused, and not shown',
  async line => {
    const { message } = await read(`\n${line}\nD="e"`).catch(error => error);

    expect(message).toContain('line 2: Write NAME=value');
    expect(message).not.toContain('cret');
  },
);
