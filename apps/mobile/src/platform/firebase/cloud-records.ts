import { doc, getDocFromServer } from 'firebase/firestore';
import type { CloudRecords } from '../../client/services/cloud-records';
import { createCloudCards } from './cloud-cards';
import { fetchCloudChanges, fetchCloudRecords } from './fetch-cloud-records';
import type { FirebaseClients } from './firebase-clients';
import { awaitResponse, getUserCollection } from './user-documents';
import { writeCloudRecords } from './write-cloud-records';

export function createCloudRecords({ firestore }: FirebaseClients): CloudRecords {
  return {
    ...createCloudCards(firestore),
    async fetchEpoch(userId) {
      const snapshot = await awaitResponse(getDocFromServer(doc(firestore, 'users', userId)));
      return snapshot.get('epoch') ?? null;
    },
    fetchChanges: (target, cursor) => fetchCloudChanges(firestore, target, cursor),
    fetchRecords: (userId, keys) => fetchCloudRecords(firestore, userId, keys),
    writeRecords: (target, writes) => writeCloudRecords(firestore, target, writes),
    async fetchPhoto(userId, recordKey) {
      const reference = doc(getUserCollection(firestore, userId, 'photos'), recordKey);
      const data = (await awaitResponse(getDocFromServer(reference))).data();
      if (!data) return null;
      return {
        name: data.name,
        bytes: data.bytes.toUint8Array(),
        thumbnailBytes: data.thumbnailBytes?.toUint8Array(),
      };
    },
  };
}
