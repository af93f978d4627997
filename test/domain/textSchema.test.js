import { createTextSchema } from '../../src/domain/textSchema';

test('half of an emoji becomes the replacement character', () => {
  expect(createTextSchema(10).parse('😀a\ud83d')).toBe('😀a\ufffd');
});
