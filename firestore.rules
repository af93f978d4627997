rules_version = '2';

// The record shapes mirror src/domain/schemas.js and limits.js. Reading a missing key is an
// error that denies the request, so hasOnly() and a check of each value fix the exact key set.
service cloud.firestore {
  match /databases/{database}/documents {
    function isId(value) {
      return value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    // Exactly the form of Date#toISOString, so that timestamps order as strings.
    function isTimestamp(value) {
      return value.matches(
        '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3])(:[0-5][0-9]){2}[.][0-9]{3}Z'
      );
    }

    // The schemas count code points, whereas size() counts UTF-16 code units.
    function countCodePoints(text) {
      return text.replace('[\\x{10000}-\\x{10FFFF}]', '_').size();
    }

    function isText(value, minLength, maxLength) {
      return value is string
        && value.size() >= minLength
        && (value.size() <= maxLength || countCodePoints(value) <= maxLength);
    }

    // The JavaScript SDK sends -0 as a float.
    function isInteger(value) {
      return value is int || value == 0;
    }

    function isInRange(value, min, max) {
      return value >= min && value <= max;
    }

    function hasOnlyKeys(record, contentKeys) {
      return record.keys().hasOnly(
        contentKeys.concat(['id', 'updatedAt', 'changeTag', 'deleted', 'syncedAt'])
      );
    }

    function isTheme(record) {
      return hasOnlyKeys(record, ['name', 'icon', 'color', 'sortIndex', 'createdAt'])
        && isText(record.name, 1, 60)
        && isText(record.icon, 1, 40)
        && record.color.matches('#[0-9a-fA-F]{6}')
        && isInteger(record.sortIndex)
        && isTimestamp(record.createdAt);
    }

    function isFieldDef(record) {
      return hasOnlyKeys(record, ['themeId', 'label', 'type', 'sortIndex'])
        && isId(record.themeId)
        && isText(record.label, 1, 40)
        && record.type in ['toggle', 'text', 'number', 'link', 'date']
        && isInteger(record.sortIndex);
    }

    function isLocation(latitude, longitude) {
      return latitude == null
        ? longitude == null
        : isInRange(latitude, -90, 90) && isInRange(longitude, -180, 180);
    }

    function isPlace(record) {
      return hasOnlyKeys(record, [
          'themeId', 'name', 'rating', 'latitude', 'longitude', 'address', 'notesMarkdown',
          'photoId', 'createdAt', 'importedFrom', 'deletionCause', 'versionVector'
        ])
        && isId(record.themeId)
        && isText(record.name, 1, 120)
        && isInteger(record.rating) && isInRange(record.rating, 0, 5)
        && isLocation(record.latitude, record.longitude)
        && (record.address == null || isText(record.address, 0, 500))
        && isText(record.notesMarkdown, 0, 20000)
        && (record.photoId == null || isId(record.photoId))
        && isTimestamp(record.createdAt)
        && record.importedFrom is bool
        && record.deletionCause in [null, 'user', 'theme', 'importUndo']
        && record.versionVector is map && record.versionVector.size() <= 32;
    }

    // The difference is NaN for NaN and for both infinities.
    function isFiniteNumber(value) {
      return value is number && value - value == 0;
    }

    function isFieldValue(record) {
      return hasOnlyKeys(record, ['placeId', 'fieldId', 'value'])
        && record.id == record.placeId + '_' + record.fieldId
        && (record.value == null
          || record.value is bool
          || isText(record.value, 0, 2000)
          || isFiniteNumber(record.value));
    }

    function isFieldValueId(value) {
      let ids = value.split('_');
      return ids.size() == 2 && isId(ids[0]) && isId(ids[1]);
    }

    function isPhoto(record) {
      return hasOnlyKeys(record, ['placeId', 'width', 'height', 'remoteAssetRef'])
        && isId(record.placeId)
        && record.width is int && record.width > 0
        && record.height is int && record.height > 0
        && (record.remoteAssetRef == null || isText(record.remoteAssetRef, 1, 200));
    }

    function isDraft(record) {
      return hasOnlyKeys(record, ['isNewPlace', 'photoId', 'formJson'])
        && record.isNewPlace is bool
        && (record.photoId == null || isId(record.photoId))
        && isText(record.formJson, 0, 200000);
    }

    function isPurged(record) {
      return record.get('purged', false) == true && record.deleted == true;
    }

    // A stub is what remains of a record after the purge.
    function isStub(record) {
      return isPurged(record) && hasOnlyKeys(record, ['purged']);
    }

    function isStubWithParent(record, parentKey) {
      return isPurged(record)
        && hasOnlyKeys(record, ['purged', parentKey])
        && isId(record[parentKey]);
    }

    function isMediaChunk(chunk, chunkId) {
      return chunk.keys().hasOnly(['mediaId', 'index', 'chunkCount', 'data'])
        && isText(chunk.mediaId, 1, 64)
        && chunk.index is int && chunk.chunkCount is int
        && isInRange(chunk.index, 0, chunk.chunkCount - 1)
        && chunkId == chunk.mediaId + '_' + string(chunk.index)
        && isText(chunk.data, 0, 524288);
    }

    // The later (updatedAt, changeTag) wins. The stored version itself is accepted in two cases:
    // a retry after a lost acknowledgement, and the purge of a tombstone. Since a stub keeps its
    // tombstone's version, a purge never beats a restore.
    function canReplace(record, stored) {
      return record.updatedAt > stored.updatedAt
        || (record.updatedAt == stored.updatedAt && record.changeTag > stored.changeTag)
        || record.diff(stored).affectedKeys().hasOnly(['syncedAt'])
        || (isPurged(record) && stored.deleted
          && record.updatedAt == stored.updatedAt && record.changeTag == stored.changeTag);
    }

    function hasValidVersion(record, documentId) {
      return record.id == documentId
        && isTimestamp(record.updatedAt)
        && isText(record.changeTag, 1, 64)
        && record.deleted is bool
        && record.syncedAt == request.time
        && (resource == null || canReplace(record, resource.data));
    }

    // Only the signIn function writes the profile, so no client can grant itself a role.
    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // An ID token outlives deleteCloudData by up to an hour, but the profile does not.
      function hasAccess() {
        return isOwner() && exists(/databases/$(database)/documents/users/$(uid));
      }

      function canWriteVersion(documentId) {
        return hasAccess() && hasValidVersion(request.resource.data, documentId);
      }

      allow get: if isOwner();

      // Synced records have no delete rule: after a hard delete, a stale write would be accepted.
      match /themes/{id} {
        allow read: if hasAccess();
        allow create, update: if canWriteVersion(id) && isId(id)
          && (isStub(request.resource.data) || isTheme(request.resource.data));
      }

      match /fieldDefs/{id} {
        allow read: if hasAccess();
        allow create, update: if canWriteVersion(id) && isId(id)
          && (isStubWithParent(request.resource.data, 'themeId')
            || isFieldDef(request.resource.data));
      }

      match /places/{id} {
        allow read: if hasAccess();
        allow create, update: if canWriteVersion(id) && isId(id)
          && (isStub(request.resource.data) || isPlace(request.resource.data));
      }

      match /fieldValues/{id} {
        allow read: if hasAccess();
        allow create, update: if canWriteVersion(id) && isFieldValueId(id)
          && (isStubWithParent(request.resource.data, 'placeId')
            || isFieldValue(request.resource.data));
      }

      match /photos/{id} {
        allow read: if hasAccess();
        allow create, update: if canWriteVersion(id) && isId(id)
          && (isStubWithParent(request.resource.data, 'placeId')
            || isPhoto(request.resource.data));
      }

      match /drafts/{id} {
        allow read: if hasAccess();
        allow create, update: if canWriteVersion(id) && isId(id)
          && (isStub(request.resource.data) || isDraft(request.resource.data));
      }

      match /heartbeats/{deviceId} {
        allow read: if hasAccess();
        allow create, update: if hasAccess()
          && isText(deviceId, 1, 64)
          && request.resource.data == { 'syncedAt': request.time };
      }

      match /mediaChunks/{chunkId} {
        allow read, delete: if hasAccess();
        allow create, update: if hasAccess() && isMediaChunk(request.resource.data, chunkId);
      }
    }
  }
}
