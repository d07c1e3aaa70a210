rules_version = '2';

// Anything not allowed here is denied. Totals, streaks, goals, roles, membership, nudges and the
// leaderboard are written only by Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token outlives its account by up to an hour.
    function isActiveUser(userId) {
      return isUser(userId) && !('deletionStartedAt' in getCaller());
    }

    function isMember(groupId) {
      return request.auth != null && groupId in getCaller().groupIds;
    }

    function isOwnedWrite() {
      return isActiveUser(request.resource.data.ownerId)
        && (resource == null || isUser(resource.data.ownerId));
    }

    // A missing document may be deleted, so that a retry succeeds.
    function isOwnedDelete() {
      return request.auth != null && (resource == null || isActiveUser(resource.data.ownerId));
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }

    function isDate(value) {
      return value is string
        && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    // Rules cannot count graphemes, so they allow ten code units for each.
    function isText(value, maxGraphemes) {
      return value is string && value.trim().size() > 0 && value.size() <= maxGraphemes * 10;
    }

    match /users/{userId} {
      function isValidUpdate(user) {
        return user.diff(resource.data).affectedKeys().hasOnly(['language', 'deityId', 'pushToken'])
          && user.language in ['en', 'hi']
          && isId(user.deityId)
          && (user.pushToken == null || (user.pushToken is string && user.pushToken.size() <= 4096));
      }

      allow get: if isUser(userId);
      allow update: if isActiveUser(userId) && isValidUpdate(request.resource.data);
    }

    match /deities/{deityId} {
      function isValidDeity(deity) {
        return deity.keys().hasOnly(['id', 'ownerId', 'name', 'chantText', 'themeKey'])
          && deity.id == deityId
          && isId(deityId)
          && isText(deity.name, 40)
          && isText(deity.chantText, 80)
          && deity.themeKey in ['rose', 'saffron', 'teal', 'indigo', 'green', 'gold'];
      }

      allow read: if isUser(resource.data.ownerId);
      allow create, update: if isOwnedWrite() && isValidDeity(request.resource.data);
      allow delete: if isOwnedDelete();
    }

    match /sankalps/{sankalpId} {
      function isValidSankalp(sankalp) {
        return sankalp.keys().hasOnly([
            'id', 'ownerId', 'unit', 'targetCount', 'startDate', 'endDate', 'completedDate',
            'sequenceNumber'
          ])
          && sankalp.id == sankalpId
          && isId(sankalpId)
          && sankalp.unit in ['names', 'malas']
          && sankalp.targetCount is int
          && sankalp.targetCount >= 1
          && sankalp.targetCount <= 1000000000
          && isDate(sankalp.startDate)
          && (sankalp.endDate == null || isDate(sankalp.endDate))
          && (sankalp.completedDate == null || isDate(sankalp.completedDate))
          && sankalp.sequenceNumber is int
          && sankalp.sequenceNumber >= 1;
      }

      allow read: if isUser(resource.data.ownerId);
      allow create, update: if isOwnedWrite() && isValidSankalp(request.resource.data);
      allow delete: if isOwnedDelete();
    }

    match /goals/{userId} {
      allow get: if isUser(userId);
    }

    match /dailyTallies/{tallyId} {
      allow read: if isUser(resource.data.userId);
    }

    match /sessions/{sessionId} {
      allow read: if isUser(resource.data.userId);
    }

    match /groups/{groupId} {
      allow read: if request.auth != null && request.auth.uid in resource.data.memberIds;

      match /members/{memberId} {
        allow read: if isMember(groupId);
      }
    }

    match /groupDaily/{dailyId} {
      allow read: if isMember(resource.data.groupId);
    }

    match /cheers/{cheerId} {
      allow read: if isUser(resource.data.userId);
    }

    match /nudges/{nudgeId} {
      allow read: if isUser(resource.data.fromId) || isUser(resource.data.toId);
    }

    // A limit on request.query.limit would also deny the count query that computes a rank.
    match /leaderboard/{userId} {
      allow read: if request.auth != null && getCaller().leaderboardOptIn == true;
    }
  }
}
