import { isLoginPrompt, isSameShellPrompt } from '../../../src/lib/terminal/prompts';

describe('the last line of a login', () => {
  it.each(['deploy@srv:~$ ', '[root@db ~]# ', 'srv% ', '➜  ~ ', 'deploy@srv ~> ', '└─$ '])(
    'is a prompt if it is %j',
    (line) => expect(isLoginPrompt(line)).toBe(true),
  );

  it.each([
    'Current password: ',
    '[oh-my-zsh] Would you like to update? [Y/n] ',
    'Accept the terms (yes/no) ',
    'Continue?',
  ])('is a question if it is %j', (line) => expect(isLoginPrompt(line)).toBe(false));
});

describe('a later prompt', () => {
  it.each([
    ['deploy@srv:~$ ', '(venv) deploy@srv:/var/www$ '],
    ['[root@db ~]# ', '[root@db log]# '],
    ['deploy@srv ~> ', 'deploy@srv /v/www> '],
    ['➜  ~ ', '➜  app git:(main) '],
    ['', '$ '],
  ])('belongs to the shell of %j if it is %j', (loginPrompt, line) => {
    expect(isSameShellPrompt(line, loginPrompt)).toBe(true);
  });

  it.each([
    ['deploy@srv:~$ ', 'shop=# '],
    ['deploy@srv:~$ ', '(gdb) '],
    ['deploy@srv:~$ ', 'deploy@srv2:~$ '],
    ['deploy@srv:~$ ', 'root@3f2a9c:/app# '],
    ['$ ', '> '],
    ['$ ', '>>> '],
    ['$ ', 'mysql> '],
    ['$ ', 'In [1]: '],
    ['$ ', ''],
  ])('does not belong to the shell of %j if it is %j', (loginPrompt, line) => {
    expect(isSameShellPrompt(line, loginPrompt)).toBe(false);
  });
});
