import { isPasswordPrompt } from '../../../src/lib/ssh/isPasswordPrompt';

function checkPrompt(text: string, { isSecret = true, instructions = '' } = {}) {
  const hop = { id: 'id', host: 'srv', port: 22, username: 'deploy', keepAliveSec: 0, trustedKeyTypes: [] };
  const prompt = { text, isSecret };
  return isPasswordPrompt(prompt, { hop, title: '', instructions, prompts: [prompt] });
}

it.each([
  'Password: ',
  'password',
  'Enter your password:',
  "deploy@srv's password: ",
  'Password for deploy@srv:',
])('recognises "%s"', (text) => expect(checkPrompt(text)).toBe(true));

it.each([
  'Verification code: ',
  "One-time password (OATH) for `deploy': ",
  'OTP Password:',
  'Password for OTP:',
  'Password + code:',
  'Passcode or option (1-3): ',
  'New password: ',
  'Retype new password: ',
  'Password for root@other:',
])('leaves "%s" to the user', (text) => expect(checkPrompt(text)).toBe(false));

it('leaves a prompt to the user if its instructions ask for a code', () => {
  expect(checkPrompt('Password:', { instructions: 'otp-md5 499 se1234' })).toBe(false);
});

it('leaves a prompt to the user if its answer is echoed', () => {
  expect(checkPrompt('Password:', { isSecret: false })).toBe(false);
});
