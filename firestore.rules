rules_version = '2';

// A path without a rule is denied. Cloud Functions use the Admin SDK, which bypasses the rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
