import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';

/** Gives the calling test file its own project with the rules loaded, emptied before each test. */
export function setUpRulesEnvironment() {
  let environment;

  beforeAll(async () => {
    const rules = readFileSync(process.env.FIRESTORE_RULES_PATH ?? 'firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 8)}`,
      firestore: { rules },
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {
    /** A client signed in as `userId`, or signed out for null. */
    getFirestore: (userId: string | null) =>
      (userId === null
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(userId)
      ).firestore(),
    /** Writes a document as the server does, without the rules. */
    seedDocument: (path: string, data: object) =>
      environment.withSecurityRulesDisabled((context) =>
        setDoc(doc(context.firestore(), path), data),
      ),
  };
}
