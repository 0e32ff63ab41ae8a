rules_version = '2';

// Clients write their own profile, settings, follows, bookmarks and reviews. The server writes all else, and a
// path that is not named here is closed. docs/data-and-security.md lists every collection.
service cloud.firestore {
  match /databases/{database}/documents {
    function signedIn() {
      return request.auth != null;
    }

    function isSelf(userId) {
      return signedIn() && request.auth.uid == userId;
    }

    function hasAccount(userId) {
      return exists(/databases/$(database)/documents/users/$(userId));
    }

    // A deleted account's token stays valid for up to an hour, so a write also needs the profile.
    function writesAs(userId) {
      return isSelf(userId) && hasAccount(userId);
    }

    function hasRole(venueId, roles) {
      let role = /databases/$(database)/documents/roles/$(venueId + '_' + request.auth.uid);
      return exists(role) && get(role).data.role in roles;
    }

    function isStaff(venueId) {
      return signedIn() && hasRole(venueId, ['staff', 'manager', 'admin']);
    }

    function isManager(venueId) {
      return signedIn() && hasRole(venueId, ['manager', 'admin']);
    }

    function isAdmin(venueId) {
      return signedIn() && hasRole(venueId, ['admin']);
    }

    function isPlatformAdmin() {
      return signedIn()
        && get(/databases/$(database)/documents/users/$(request.auth.uid)/private/account).data.isPlatformAdmin;
    }

    function isPublished(venueId) {
      return get(/databases/$(database)/documents/venues/$(venueId)).data.status == 'published';
    }

    function seesUnpublished(venueId) {
      return isStaff(venueId) || isPlatformAdmin();
    }

    function seesVenue(venueId) {
      return isPublished(venueId) || seesUnpublished(venueId);
    }

    function reservation(reservationId) {
      return get(/databases/$(database)/documents/reservations/$(reservationId)).data;
    }

    function seesBooking(booking) {
      return signedIn() && (request.auth.uid in booking.partyIds || isStaff(booking.venueId));
    }

    function hasExactly(fields) {
      return request.resource.data.keys().hasAll(fields) && request.resource.data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // For a document named `{ownerId}_{…}`, which its owner may look for before it exists.
    function ownsPair(pairId) {
      return isSelf(pairId.split('_')[0]);
    }

    match /users/{userId} {
      function validProfile(profile) {
        return profile.displayName is string && profile.displayName.trim().size() > 0
          && profile.displayName.size() <= 60
          && profile.homeCity is string && profile.homeCity.matches('[a-z0-9-]{1,60}')
          && profile.privacy in ['public', 'private']
          && (profile.photoUrl == null || profile.photoUrl.matches('photo/[A-Za-z0-9_-]{1,120}'));
      }

      allow read: if signedIn();
      allow update: if isSelf(userId)
        && changesOnly(['displayName', 'photoUrl', 'homeCity', 'privacy'])
        && validProfile(request.resource.data);

      match /private/{part} {
        allow read: if isSelf(userId);
      }

      match /private/settings {
        allow create, update: if writesAs(userId)
          && hasExactly(['bookings', 'invites', 'venues', 'reminders'])
          && request.resource.data.values().hasOnly([true, false]);
      }

      match /notifications/{notificationId} {
        allow read: if isSelf(userId);
      }
    }

    match /follows/{pairId} {
      function blocked(by, whom) {
        return exists(/databases/$(database)/documents/blocks/$(by + '_' + whom));
      }

      function validFollow(follow) {
        return hasExactly(['followerId', 'followeeId', 'createdAt'])
          && writesAs(follow.followerId)
          && pairId == follow.followerId + '_' + follow.followeeId
          && follow.followeeId != follow.followerId
          && follow.createdAt is int
          && hasAccount(follow.followeeId)
          && !blocked(follow.followerId, follow.followeeId)
          && !blocked(follow.followeeId, follow.followerId);
      }

      allow get, delete: if ownsPair(pairId);
      allow read: if isSelf(resource.data.followerId) || isSelf(resource.data.followeeId);
      allow create: if validFollow(request.resource.data);
    }

    match /bookmarks/{pairId} {
      function validBookmark(bookmark) {
        return hasExactly(['userId', 'venueId', 'createdAt'])
          && writesAs(bookmark.userId)
          && pairId == bookmark.userId + '_' + bookmark.venueId
          && bookmark.createdAt is int
          && isPublished(bookmark.venueId);
      }

      allow get, delete: if ownsPair(pairId);
      allow list: if isSelf(resource.data.userId);
      allow create: if validBookmark(request.resource.data);
    }

    match /blocks/{pairId} {
      allow get: if ownsPair(pairId);
      allow list: if isSelf(resource.data.blockerId);
    }

    match /reviews/{reservationId} {
      function validOpinion(review) {
        return writesAs(review.userId)
          && review.stars is int && review.stars >= 1 && review.stars <= 5
          && review.text is string && review.text.size() <= 1000;
      }

      function earned(review, booking) {
        return review.id == reservationId && review.reservationId == reservationId
          && review.createdAt is int
          && booking.status == 'completed'
          && booking.hostId == review.userId
          && booking.venueId == review.venueId;
      }

      allow get: if resource == null;
      allow read: if isSelf(resource.data.userId) || seesVenue(resource.data.venueId);
      allow create: if hasExactly(['id', 'venueId', 'userId', 'reservationId', 'stars', 'text', 'createdAt'])
        && validOpinion(request.resource.data)
        && earned(request.resource.data, reservation(reservationId))
        && !exists(/databases/$(database)/documents/hiddenReviews/$(reservationId));
      allow update: if changesOnly(['stars', 'text']) && validOpinion(request.resource.data);
      allow delete: if writesAs(resource.data.userId);
    }

    match /activity/{activityId} {
      allow read: if isSelf(resource.data.actorId);
    }

    match /reports/{reportId} {
      allow read: if isPlatformAdmin();
    }

    match /venues/{venueId} {
      allow read: if resource.data.status == 'published' || isPlatformAdmin();
      allow get: if isStaff(venueId);

      match /{part}/{id} {
        allow read: if part in ['tables', 'slots', 'menuItems', 'summaries', 'ticketStock'] && seesVenue(venueId);
        allow read: if part == 'nightTotals' && isManager(venueId);
        allow read: if part == 'audit' && isAdmin(venueId);
        allow read: if part == 'private' && (isAdmin(venueId) || isPlatformAdmin());
      }
    }

    match /directory/{cellId} {
      allow read: if true;
    }

    match /roles/{roleId} {
      allow get: if isSelf(roleId.split('_')[1]);
      allow list: if isSelf(resource.data.userId);
    }

    match /events/{eventId} {
      allow read: if resource.data.published == true || seesUnpublished(resource.data.venueId);
    }

    match /reservations/{reservationId} {
      allow read: if seesBooking(resource.data);

      match /{part}/{id} {
        allow read: if part in ['guests', 'orders'] && seesBooking(reservation(reservationId));
      }
    }

    match /waitlist/{entryId} {
      allow read: if isSelf(resource.data.userId) || isStaff(resource.data.venueId);
    }

    // A line names nobody, so a guest can count their place in it.
    match /lines/{lineId} {
      allow get: if signedIn() && seesVenue(lineId.split('_')[0]);
    }

    match /passes/{passId} {
      allow get: if isSelf(passId.split('_')[2]);
      allow read: if isSelf(resource.data.userId) || isStaff(resource.data.venueId);
    }

    match /tickets/{ticketId} {
      allow read: if isSelf(resource.data.userId) || isStaff(resource.data.venueId);
    }

    match /payments/{paymentId} {
      allow read: if isSelf(resource.data.userId) || isManager(resource.data.venueId);
    }
  }
}
