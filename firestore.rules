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

    // The cloud copy of a user who has turned on sync. Only Cloud Functions write its epoch.
    match /users/{userId} {
      // Removing the copy replaces its epoch, which rejects delayed writes and other phones' writes.
      function isCurrentWrite(fieldNames) {
        return isOwner(userId)
          && request.resource.data.keys().hasOnly(fieldNames)
          && request.resource.data.epoch
            == get(/databases/$(database)/documents/users/$(userId)).data.epoch;
      }

      function isBytesWithin(value, maxBytes) {
        return value is bytes && value.size() <= maxBytes;
      }

      function isCardReader() {
        return request.auth != null
          && exists(/databases/$(database)/documents/users/$(userId)/cardReaders/$(request.auth.uid));
      }

      allow get: if isOwner(userId);

      // Never deleted by a phone: a tombstone has a null `json` and keeps its revision.
      match /records/{recordKey} {
        function isRecordWrite(data, storedRevision) {
          return isCurrentWrite(['epoch', 'json', 'revision', 'createdRevision', 'contentRevision',
              'deviceId', 'writeIds', 'updatedAt'])
            && data.revision == storedRevision + 1
            && data.updatedAt == request.time
            && (data.json == null || data.json is string)
            && data.get('createdRevision', 0) is int
            && data.get('contentRevision', 0) is int
            && data.deviceId is string
            && data.writeIds is map;
        }

        allow read: if isOwner(userId);
        allow create: if isRecordWrite(request.resource.data, 0);
        allow update: if isRecordWrite(request.resource.data, resource.data.revision);
      }

      // The sizes are those of PHOTO_FORMAT and THUMBNAIL_FORMAT.
      match /photos/{recordKey} {
        allow get, delete: if isOwner(userId);
        allow create, update: if isCurrentWrite(['epoch', 'name', 'bytes', 'thumbnailBytes'])
          && request.resource.data.name is string
          && isBytesWithin(request.resource.data.bytes, 20480)
          && isBytesWithin(request.resource.data.get('thumbnailBytes', b''), 3072);
      }

      match /cardReaders/{peerUserId} {
        allow read, delete: if isOwner(userId);
        allow create, update: if isCurrentWrite(['epoch', 'connectionId'])
          && request.resource.data.connectionId is string;
      }

      match /card/profile {
        allow get: if isOwner(userId) || isCardReader();
        allow delete: if isOwner(userId);
        allow create, update: if isCurrentWrite(['epoch', 'json', 'photoId'])
          && request.resource.data.json is string
          && request.resource.data.json.size() <= 8192
          && request.resource.data.get('photoId', '').matches('([0-9a-f]{16})?');
      }

      match /card/photo {
        allow get: if isOwner(userId) || isCardReader();
        allow delete: if isOwner(userId);
        allow create, update: if isCurrentWrite(['epoch', 'bytes'])
          && isBytesWithin(request.resource.data.bytes, 20480);
      }
    }

    function hasPro() {
      let entitlement = get(/databases/$(database)/documents/entitlements/$(request.auth.uid)).data;
      return entitlement.pro == true && entitlement.expiresAt > request.time;
    }

    // 50 characters. size() counts an emoji as 2.
    function isName(name) {
      return name is string && name.size() > 0 && name.size() <= 100;
    }

    // The id is the room's secret code, so nobody may list rooms.
    match /rooms/{roomId} {
      function canWriteAs(userId) {
        return isOwner(userId) && roomId.matches('[0-9A-HJKMNP-TV-Z]{10}') && hasPro();
      }

      function isValidRoom(room) {
        return room.keys().hasOnly(['ownerId', 'name', 'startAt', 'endAt'])
          && isName(room.name)
          && room.startAt is timestamp
          && room.endAt is timestamp
          && room.startAt < room.endAt
          && (resource == null || room.ownerId == resource.data.ownerId);
      }

      allow get: if request.auth != null && hasPro();
      allow create, update: if canWriteAs(request.resource.data.ownerId)
        && isValidRoom(request.resource.data);

      match /present/{userId} {
        // A photo is bytes: a URL would reveal every viewer's address to its host.
        function isValidEntry(entry) {
          return entry.keys().hasOnly(['userId', 'displayName', 'photo', 'joinedAt', 'lastSeenAt'])
            && entry.userId == userId
            && isName(entry.displayName)
            && (!('photo' in entry) || (entry.photo is bytes && entry.photo.size() <= 3072))
            && entry.lastSeenAt == request.time
            && (entry.joinedAt == request.time || entry.joinedAt == resource.data.joinedAt);
        }

        allow read: if request.auth != null && hasPro();
        allow create, update: if canWriteAs(userId) && isValidEntry(request.resource.data);
        allow delete: if isOwner(userId);
      }
    }
  }
}
