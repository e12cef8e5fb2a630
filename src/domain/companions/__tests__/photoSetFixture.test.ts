import photoSetFixture from '../../../../test/fixtures/companions/photo-set.json';
import { photoSetEnvelopeSchema } from '../../photos/photoSet';

it('accepts the photo set that the TV tests decode as an envelope', () => {
  expect(photoSetEnvelopeSchema.parse(photoSetFixture)).toEqual(photoSetFixture);
});
