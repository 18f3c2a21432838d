rules_version = '2';

// Whatever no rule allows is denied. The server uses the Admin SDK, which these rules do not limit.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isAmong(userIds) {
      return request.auth != null && request.auth.uid in userIds;
    }

    // A pair id contains both user ids, so this check costs no document read.
    function isMember(pairId) {
      return isAmong(pairId.split('_'));
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    // An ID token stays valid for up to an hour after a new password has revoked its session.
    function isTokenCurrent(user) {
      return !('sessionsRevokedAt' in user)
        || request.auth.token.iat * 1000 >= user.sessionsRevokedAt.toMillis();
    }

    function getUser(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    function isAllowedToWrite(user) {
      return !('suspension' in user) && isTokenCurrent(user);
    }

    function hasBlocked(blockerId, blockedId) {
      return exists(/databases/$(database)/documents/userBlocks/$(blockerId + '_' + blockedId));
    }

    function getConversation(pairId) {
      return get(/databases/$(database)/documents/conversations/$(pairId)).data;
    }

    function canSend(pairId) {
      let memberIds = pairId.split('_');
      return isMember(pairId)
        && getConversation(pairId).status == 'active'
        && !hasBlocked(memberIds[0], memberIds[1])
        && !hasBlocked(memberIds[1], memberIds[0]);
    }

    match /users/{userId} {
      function hasValidNotificationSettings(user) {
        let settings = user.notificationSettings;
        return settings.keys().hasOnly(['messages', 'friendRequests', 'matches', 'previews'])
          && settings.get('previews', true) is bool
          && settings.messages is bool
          && settings.friendRequests is bool
          && settings.matches is bool;
      }

      // Rules cannot iterate, so the elements are checked as one joined string.
      function hasValidMutedConversationIds(user) {
        let ids = user.mutedConversationIds;
        return ids is list
          && ids.size() <= 1000
          && ids.join(',').size() <= 60000
          && ids.join(',').matches('([A-Za-z0-9-]+_[A-Za-z0-9-]+(,|$))*');
      }

      function hasValidPrivacySettings(user) {
        let settings = user.get('privacySettings', {});
        return settings.keys().hasOnly(['sharesSeenAndTyping', 'sharesLastActive'])
          && settings.get('sharesSeenAndTyping', true) is bool
          && settings.get('sharesLastActive', true) is bool;
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && isTokenCurrent(resource.data)
        && changesOnly(['notificationSettings', 'mutedConversationIds', 'privacySettings'])
        && hasValidPrivacySettings(request.resource.data)
        && hasValidNotificationSettings(request.resource.data)
        && hasValidMutedConversationIds(request.resource.data);

      match /removedFriendships/{pairId} {
        allow read: if isUser(userId);
      }

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
        allow update: if isUser(userId)
          && changesOnly(['readAt'])
          && request.resource.data.readAt == request.time;
      }
    }

    match /catalog/{itemId} {
      allow read: if request.auth != null;
    }

    // `get` checks the id, so that the owner can listen to a document before it exists.
    match /ownership/{id} {
      allow get: if isUser(id.split('_')[0]);
      allow list: if isUser(resource.data.userId);
    }

    match /dailyActivity/{id} {
      allow get: if isUser(id.split('_')[0]);
      allow list: if isUser(resource.data.userId);
    }

    match /coinLedger/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /invites/{id} {
      allow read: if isUser(resource.data.inviterId);
    }

    match /userBlocks/{id} {
      allow read: if isUser(resource.data.blockerId);
    }

    match /matchQueue/{userId} {
      allow get: if isUser(userId);
    }

    match /friendships/{pairId} {
      allow get: if isMember(pairId);
      allow list: if isAmong(resource.data.memberIds);
    }

    match /conversations/{pairId} {
      allow get: if isMember(pairId);
      allow list: if isAmong(resource.data.memberIds);

      match /events/{clientId} {
        // A free day is a UTC day. 2 is FREE_ITEM_GRACE_DAYS in core.
        function isWithinFreePeriod(item) {
          let utcDay = int(request.time.toMillis() / 86400000);
          return 'freeRotation' in item
            && (utcDay - item.freeRotation.index) % item.freeRotation.length <= 2;
        }

        function canUseItem(itemId, kind) {
          let item = get(/databases/$(database)/documents/catalog/$(itemId)).data;
          let ownershipId = request.auth.uid + '_' + itemId;
          return item.kind == kind
            && (item.price == 0
              || isWithinFreePeriod(item)
              || exists(/databases/$(database)/documents/ownership/$(ownershipId)));
        }

        function isClientId(value) {
          return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}');
        }

        // The types leave out `gift` and `gift_use`, which change a quantity and so need the server.
        function hasValidMetadata(event) {
          let requiredKeys = [
            'type', 'body', 'itemId', 'giftTo', 'photoUrl', 'photoAspectRatio',
            'conversationId', 'senderId', 'clientId', 'night', 'createdAt'
          ];
          let optionalKeys = ['replyToId', 'extraPhotoUrls', 'voice', 'search'];
          return event.keys().hasAll(requiredKeys)
            && event.keys().hasOnly(requiredKeys.concat(optionalKeys))
            && event.type in ['text', 'emoji', 'photo', 'voice', 'action', 'mood', 'place']
            && event.giftTo == null
            && event.conversationId == pairId
            && isUser(event.senderId)
            && event.clientId == clientId
            && isClientId(clientId)
            && event.night == (event.type == 'place' ? null : false)
            && event.createdAt == request.time;
        }

        // 1000 is MAX_EVENT_BODY_LENGTH in core.
        function hasValidBody(event) {
          return event.body == null
            ? !(event.type in ['text', 'emoji'])
            : event.type in ['text', 'emoji', 'photo'] && isText(event.body, 1000);
        }

        // Rules cannot iterate, so the elements are checked as one joined string.
        function isTextList(value, maxCount, maxLength) {
          return value is list && value.size() <= maxCount && value.join('').size() <= maxLength;
        }

        // The trigger corrects terms that do not match the body. 3000 is MAX_TERM_COUNT in core.
        function hasValidSearchIndex(event) {
          return !('search' in event)
            || (event.body != null
              && hasExactKeys(event.search, ['recipientId', 'terms'])
              && event.search.recipientId in pairId.split('_')
              && isTextList(event.search.terms, 3000, 48000));
        }

        // 9 is MAX_PHOTOS_PER_EVENT in core, minus the photo in `photoUrl`.
        function hasValidExtraPhotos(event) {
          return !('extraPhotoUrls' in event)
            || (event.type == 'photo'
              && isTextList(event.extraPhotoUrls, 9, 4500)
              && event.extraPhotoUrls.size() > 0);
        }

        // 120000 is MAX_VOICE_DURATION_MS in core, at which `loudness` has 1200 digits.
        function hasValidVoice(event) {
          return event.type == 'voice'
            ? hasExactKeys(event.voice, ['url', 'durationMs', 'loudness'])
              && isText(event.voice.url, 500)
              && event.voice.durationMs is int
              && event.voice.durationMs > 0
              && event.voice.durationMs <= 120000
              && isText(event.voice.loudness, 1200)
              && event.voice.loudness.matches('[0-9]+')
            : !('voice' in event);
        }

        // 1600 is MAX_PHOTO_SIDE_PIXELS in core, which bounds the ratio of the sides.
        function hasValidPhoto(event) {
          return event.type == 'photo'
            ? isText(event.photoUrl, 500)
              && event.photoAspectRatio is number
              && event.photoAspectRatio >= 1.0 / 1600.0
              && event.photoAspectRatio <= 1600
            : event.photoUrl == null && event.photoAspectRatio == null;
        }

        function hasValidItem(event) {
          return event.type in ['action', 'mood', 'place']
            ? event.itemId.matches('[a-z0-9_]{1,64}') && canUseItem(event.itemId, event.type)
            : event.itemId == null;
        }

        function hasValidReply(event) {
          return !('replyToId' in event) || isClientId(event.replyToId);
        }

        // 60 is MAX_EVENTS_PER_MINUTE in core. A full window lasts one second for each of its events.
        function isWithinSendRate() {
          let window = getConversation(pairId).get(['sendWindows', request.auth.uid], null);
          return window == null
            || window.eventCount < 60
            || request.time >= window.startedAt + duration.value(window.eventCount, 's');
        }

        // 200 is MAX_MOOD_CHANGES_PER_DAY in core.
        function isSenderAllowed(event) {
          let sender = getUser(request.auth.uid);
          let moodQuota = sender.get('moodQuota', {'usedCount': 0});
          return isAllowedToWrite(sender)
            && (event.type != 'mood' || moodQuota.usedCount < 200 || request.time >= moodQuota.resetsAt);
        }

        allow read: if isMember(pairId);
        allow create: if hasValidMetadata(request.resource.data)
          && hasValidBody(request.resource.data)
          && hasValidPhoto(request.resource.data)
          && hasValidExtraPhotos(request.resource.data)
          && hasValidVoice(request.resource.data)
          && hasValidSearchIndex(request.resource.data)
          && hasValidReply(request.resource.data)
          && canSend(pairId)
          && isWithinSendRate()
          && isSenderAllowed(request.resource.data)
          && hasValidItem(request.resource.data);
      }

      match /typingIndicators/{userId} {
        function canReportTyping() {
          let user = getUser(userId);
          return isAllowedToWrite(user) && user.get(['privacySettings', 'sharesSeenAndTyping'], true);
        }

        allow read: if isMember(pairId);
        allow create, update: if isUser(userId)
          && request.resource.data == {'updatedAt': request.time}
          && canSend(pairId)
          && canReportTyping();
        allow delete: if isUser(userId) && isMember(pairId);
      }
    }
  }
}
