rules_version = '2';

// A path without a rule is denied. Cloud Functions use the Admin SDK, which bypasses the rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Written only by the verifyPurchases function.
    match /entitlements/{userId} {
      allow get: if isOwner(userId);
    }
  }
}
