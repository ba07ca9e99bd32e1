import { t } from '@testing/formatting';
import spec from '../../../server/openapi.json';
import * as rules from './rules';

test('the limits equal those of the server', () => {
  const { CodeRedemption, NewShop } = spec.components.schemas;

  expect(CodeRedemption.properties.password).toMatchObject({
    minLength: rules.MIN_PASSWORD_LENGTH,
    maxLength: rules.MAX_PASSWORD_BYTES,
  });
  expect(NewShop.properties).toMatchObject({
    name: { maxLength: rules.MAX_SHOP_NAME_LENGTH },
    code: { maxLength: rules.MAX_SHOP_CODE_LENGTH },
  });
});

test('the length of a new password is limited in bytes', () => {
  expect(() => rules.buildNewPasswordRule(t).validateSync('è'.repeat(40))).toThrow('This password is too long');
});
