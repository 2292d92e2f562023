import { getFirestore } from 'firebase-admin/firestore';
import type { Game } from '../../../src/types/records';

/** A game's points as the server has them, in order. */
export async function cloudPoints({ teamId, id }: Game) {
  const { docs } = await getFirestore()
    .collection(`teams/${teamId}/games/${id}/points`)
    .orderBy('index')
    .get();
  return docs.map((document) => document.data());
}
