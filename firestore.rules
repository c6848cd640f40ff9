rules_version = '2';

// Anything without a rule below is denied and is reached only through a function.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // The live document decides, because an ID token outlives a sanction by up to an hour.
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function getMatch(matchId) {
      return get(/databases/$(database)/documents/matches/$(matchId)).data;
    }

    function isInGoodStanding() {
      return request.auth != null && getCaller().status == 'active' && !getCaller().isUnderReview;
    }

    function canView(matchData) {
      return isInGoodStanding() && getCaller().activeProfileId in matchData.viewerProfileIds;
    }

    function canSend(matchId) {
      return canView(getMatch(matchId)) && getMatch(matchId).state == 'active';
    }

    function hasExactKeys(keys) {
      return request.resource.data.keys().toSet() == keys.toSet();
    }

    // The limit is 2,000 code points, as in the app. size() counts UTF-16 code units, so longer
    // text is counted by a pattern, in which RE2 allows at most 1,000 repetitions of a term.
    function isMessageBody(body) {
      return body is string
        && body.trim().size() > 0
        && (body.size() <= 2000 || body.matches('(?s)(.{1000})?.{1,1000}'));
    }

    function isRandomUuid(id) {
      return id.matches('[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}');
    }

    match /users/{userId} {
      allow get: if isOwner(userId);
    }

    match /profiles/{profileId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /locations/{userId} {
      allow get: if isOwner(userId);
    }

    match /notificationChoices/{userId} {
      allow get: if isOwner(userId);
      allow create, update: if isOwner(userId)
        && getCaller().status != 'deleted'
        && hasExactKeys(['matches', 'messages', 'calls'])
        && request.resource.data.matches is bool
        && request.resource.data.messages is bool
        && request.resource.data.calls is bool;
    }

    match /matches/{matchId} {
      allow read: if canView(resource.data);

      match /messages/{clientId} {
        allow read: if canView(getMatch(matchId));
        allow create: if canSend(matchId)
          && hasExactKeys(['clientId', 'matchId', 'senderProfileId', 'body', 'sentAt', 'readAt'])
          && isRandomUuid(clientId)
          && request.resource.data.clientId == clientId
          && request.resource.data.matchId == matchId
          && request.resource.data.senderProfileId == getCaller().activeProfileId
          && isMessageBody(request.resource.data.body)
          && request.resource.data.sentAt == request.time
          && request.resource.data.readAt == null;
      }

      match /calls/{callId} {
        function isCallActive() {
          return get(/databases/$(database)/documents/matches/$(matchId)/calls/$(callId))
            .data.state == 'active';
        }

        allow get: if canSend(matchId);

        match /signals/{profileId} {
          allow get: if canSend(matchId);
          allow create, update: if canSend(matchId)
            && isCallActive()
            && profileId == getCaller().activeProfileId
            && hasExactKeys(['payload'])
            && request.resource.data.payload is string
            && request.resource.data.payload.size() <= 65536;
        }
      }
    }
  }
}
