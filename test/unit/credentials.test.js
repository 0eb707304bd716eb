import { checkCode, checkEmail, checkNewPassword } from '../../utils/credentials';

test.each([
  [' Aziz@Piyola.test ', undefined],
  ['  ', 'required'],
  ['aziz.piyola.test', 'invalid_email'],
  ['aziz @piyola.test', 'invalid_email'],
])('checkEmail of %j gives %j', (text, expectedCode) => {
  expect(checkEmail(text)?.code).toBe(expectedCode);
});

test.each([
  [' 048 291\n', undefined],
  ['048-291', undefined],
  ['04829', 'malformed_code'],
  ['0482915', 'malformed_code'],
])('checkCode of %j gives %j', (text, expectedCode) => {
  expect(checkCode(text)?.code).toBe(expectedCode);
});

test.each([
  ['7 letters', 'a'.repeat(7), 'too_short'],
  ['8 characters with outer spaces', ' 123456 ', undefined],
  ['71 bytes', 'a'.repeat(71), undefined],
  ['36 Cyrillic letters', 'ж'.repeat(36), 'password_too_long'],
])('checkNewPassword handles %s', (_description, password, expectedCode) => {
  expect(checkNewPassword(password)?.code).toBe(expectedCode);
});
