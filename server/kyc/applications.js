import { checkCountry } from '@aliquot/core/countries';
import { checkBirthDate } from '@aliquot/core/credentials';
import { dateIn } from '../market/calendar/market-time.js';
import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';
import { againstRule, conflict } from '../platform/refusal.js';

const ID_PHOTO = { field: 'idImage', longestSide: 2400 };

const ALREADY = {
  pending: 'Your application is already under review',
  approved: 'Your live account is already open',
};

function refuseRepeat({ kycState }) {
  if (ALREADY[kycState]) throw conflict('already_applied', ALREADY[kycState]);
}

function refuseIneligible({ dob, country }, today) {
  const faults = { dob: checkBirthDate(dob, today), country: checkCountry(country) };
  for (const [field, message] of Object.entries(faults)) {
    if (message) throw againstRule({ code: 'invalid', field, message });
  }
}

/** The customer's side of the identity check. */
export function createApplications({ db, auth, accounts, files, clock }, cipher) {
  const { KycSubmission } = db.models;
  return {
    latestOf: (userId) => db.findOne(KycSubmission, { where: { userId }, order: [['id', 'DESC']] }),

    /** Stores an application and opens its locked live account. Gives the user. */
    async submit(user, { taxId, idImage, ...details }) {
      refuseRepeat(user);
      refuseIneligible(details, dateIn('SG', clock.now()));
      const image = await files.encodeImage(idImage, ID_PHOTO);

      return db.write(async (transaction) => {
        refuseRepeat(await auth.users.lock(user.id, transaction));
        const submission = {
          ...details,
          id: newId(),
          userId: user.id,
          sealedTaxId: cipher.sealText(taxId),
          idImageKey: await files.saveImage(
            image,
            { ownerId: user.id, isPrivate: true },
            transaction,
          ),
          state: 'pending',
          submittedAt: toInstant(clock.now()),
        };
        await KycSubmission.create(submission, { transaction });
        await accounts.ensure(user.id, 'live', transaction);
        return auth.users.update(
          user.id,
          { kycState: 'pending', kycRejectReason: null },
          transaction,
        );
      });
    },
  };
}
