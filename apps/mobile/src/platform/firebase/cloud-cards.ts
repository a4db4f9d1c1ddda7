import { getErrorCode } from '@wellmet/core';
import { Bytes, doc, getDocFromServer, type Firestore } from 'firebase/firestore';
import type { CloudRecords } from '../../client/services/cloud-records';
import { awaitResponse, commitWrites, getUserCollection } from './user-documents';

type CloudCards = Pick<
  CloudRecords,
  'publishCard' | 'withdrawCard' | 'fetchCard' | 'fetchCardPhoto'
>;
/** Two documents, so that checking a card's version does not download its photo. */
type CardPart = 'profile' | 'photo';

export function createCloudCards(firestore: Firestore): CloudCards {
  const getPartReference = (userId: string, part: CardPart) =>
    doc(getUserCollection(firestore, userId, 'card'), part);

  async function fetchPart(ownerUserId: string, part: CardPart) {
    try {
      return (await awaitResponse(getDocFromServer(getPartReference(ownerUserId, part)))).data();
    } catch (error) {
      if (getErrorCode(error) === 'rejected') return undefined;
      throw error;
    }
  }

  return {
    publishCard: ({ userId, epoch }, card, photoBytes) =>
      commitWrites(firestore, (transaction) => {
        const photoReference = getPartReference(userId, 'photo');
        transaction.set(getPartReference(userId, 'profile'), { ...card, epoch });
        if (!photoBytes) transaction.delete(photoReference);
        else transaction.set(photoReference, { bytes: Bytes.fromUint8Array(photoBytes), epoch });
      }),
    withdrawCard: (userId) =>
      commitWrites(firestore, (transaction) => {
        transaction.delete(getPartReference(userId, 'profile'));
        transaction.delete(getPartReference(userId, 'photo'));
      }),
    async fetchCard(ownerUserId) {
      const data = await fetchPart(ownerUserId, 'profile');
      return data ? { json: data.json, photoId: data.photoId } : null;
    },
    fetchCardPhoto: async (ownerUserId) =>
      (await fetchPart(ownerUserId, 'photo'))?.bytes.toUint8Array() ?? null,
  };
}
