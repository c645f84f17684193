rules_version = '2';

// No rule allows a write: callables make every change, and check ownership themselves.
// A collection that is not named here cannot be read by any client.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    // A token outlives its account, so every rule needs the live record.
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isMember() {
      return isSignedIn() && getCaller().handle != null;
    }

    function isModerator() {
      return isMember() && getCaller().role == 'moderator';
    }

    function isOwner(userId) {
      return isMember() && userId == request.auth.uid;
    }

    function isOnePage() {
      return request.query.limit <= 25;
    }

    function isVisibleOrOwn(post) {
      return post.status == 'visible' || post.authorId == request.auth.uid;
    }

    // One hour more than the app asks for, so that an open listener survives a reconnect.
    function isInFeed(pulse) {
      return pulse.status == 'visible'
        && pulse.createdAt > request.time - duration.value(49, 'h');
    }

    function canReadReply(reply) {
      return reply.authorId == request.auth.uid
        || (reply.status == 'visible'
          && isVisibleOrOwn(get(/databases/$(database)/documents/pulses/$(reply.pulseId)).data));
    }

    match /users/{userId} {
      allow get: if isSignedIn() && userId == request.auth.uid && resource != null;
    }

    match /pulses/{pulseId} {
      allow get: if isMember() && isVisibleOrOwn(resource.data);
      allow list: if isMember() && isOnePage()
        && (resource.data.authorId == request.auth.uid || isInFeed(resource.data));
    }

    match /replies/{replyId} {
      allow get: if isMember() && canReadReply(resource.data);
      allow list: if isMember() && isOnePage() && canReadReply(resource.data);
    }

    // These three take the owner from the id. The app listens before the document exists, and
    // nobody else may learn whether it does.
    match /reactions/{reactionId} {
      allow get: if isOwner(reactionId.split('_')[1]);
    }

    match /dailyCounts/{memberDayId} {
      allow get: if isOwner(memberDayId.split('_')[0]);
    }

    match /checkIns/{memberDayId} {
      allow get: if isOwner(memberDayId.split('_')[0]);
    }

    match /notifications/{replyId} {
      allow get: if isOwner(resource.data.userId);
      allow list: if isOwner(resource.data.userId) && isOnePage();
    }

    match /feelingDrops/{dropId} {
      allow get: if isOwner(resource.data.userId);
      allow list: if isOwner(resource.data.userId) && isOnePage();
    }

    match /blocks/{blockId} {
      allow get: if isOwner(resource.data.userId);
      allow list: if isOwner(resource.data.userId) && request.query.limit <= 500;
    }

    match /mapRegions/{regionId} {
      allow get: if isMember();
      allow list: if isMember() && isOnePage();
    }

    match /mapSummaries/{summaryId} {
      allow get: if isMember();
    }

    match /rollCallTotals/{rollCallId} {
      allow get: if isMember();
    }

    match /moderationQueue/{itemId} {
      allow get: if isModerator();
      allow list: if isModerator() && isOnePage();
    }

    match /suspensions/{userId} {
      allow get: if isModerator();
      allow list: if isModerator() && isOnePage();
    }
  }
}
