rules_version = '2';

// Whatever is not allowed here is denied to clients and written only by Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token keeps its claims for an hour, so the user document decides if they still hold.
    function hasCurrentClaims() {
      let user = getUser();
      return user.active == true && user.claimsVersion == request.auth.token.claimsVersion;
    }

    function hasRole(roles) {
      return request.auth != null
        && request.auth.token.get('role', null) in roles
        && hasCurrentClaims();
    }

    // A report can stay queued past a change of role. submitReport checks the role at its capture.
    function hasHeldRole(role) {
      return request.auth != null && hasCurrentClaims()
        && (request.auth.token.role == role || role in getUser().get('formerRoles', []));
    }

    // This operand order admits list queries; the reverse does not.
    function isInOwnAreas() {
      return resource.data.areaPath.hasAny(request.auth.token.areaIds);
    }

    function canReadReport(authorRole, authorField) {
      return (hasRole([authorRole]) && resource.data[authorField] == request.auth.uid)
        || (hasRole(['officer', 'reviewer']) && isInOwnAreas());
    }

    function writesOwnDocument(ownerField) {
      return request.resource.data[ownerField] == request.auth.uid;
    }

    function writesExactly(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    // A repeated send merges identical fields, so it succeeds where an edit is denied.
    function changesNothing() {
      return request.resource.data.diff(resource.data).affectedKeys().size() == 0;
    }

    function listCaptureFields() {
      return ['formatVersion', 'schoolId', 'capturedAt', 'lat', 'lng', 'accuracyM', 'mockLocation'];
    }

    match /users/{uid} {
      // Also when deactivated or stale: this is how the app learns of either.
      allow get: if request.auth != null && request.auth.uid == uid;
      allow read: if hasRole(['admin']);
    }

    match /areas/{areaId} {
      allow read: if hasRole(['teacher', 'officer', 'reviewer', 'admin']);
    }

    match /schools/{schoolId} {
      allow get: if hasRole(['teacher']) && request.auth.token.schoolId == schoolId;
      allow read: if hasRole(['officer', 'reviewer', 'admin']);
    }

    match /schoolActivity/{schoolId} {
      allow read: if hasRole(['officer', 'reviewer']) && isInOwnAreas();
    }

    match /classReports/{reportId} {
      allow read: if canReadReport('teacher', 'teacherId');
      allow create: if hasHeldRole('teacher') && writesOwnDocument('teacherId')
        && writesExactly(listCaptureFields().concat(
          ['teacherId', 'grade', 'subject', 'topic', 'contentType', 'note']));
      allow update: if hasHeldRole('teacher') && writesOwnDocument('teacherId') && changesNothing();
    }

    match /visitReports/{reportId} {
      allow read: if canReadReport('officer', 'officerId');
      allow create: if hasHeldRole('officer') && writesOwnDocument('officerId')
        && writesExactly(listCaptureFields().concat(
          ['officerId', 'activeMmcCount', 'equipmentStatus', 'classInProgress', 'note']));
      allow update: if hasHeldRole('officer') && writesOwnDocument('officerId') && changesNothing();
    }

    match /evaluations/{visitId} {
      // Nobody adds scores to a colleague's visit, or to their own once it is received.
      function isOwnUnreceivedVisit() {
        let visit = getAfter(/databases/$(database)/documents/visitReports/$(visitId)).data;
        return visit.officerId == request.auth.uid && !('status' in visit);
      }

      allow read: if canReadReport('officer', 'officerId');
      allow create: if hasHeldRole('officer') && writesOwnDocument('officerId')
        && request.resource.data.visitId == visitId
        && isOwnUnreceivedVisit()
        && writesExactly(
          ['formatVersion', 'visitId', 'officerId', 'scores', 'strengths', 'suggestions', 'comment']);
      allow update: if hasHeldRole('officer') && writesOwnDocument('officerId') && changesNothing();
    }

    match /{collection}/{statId} {
      allow read: if collection in ['dailyStats', 'weeklyStats', 'monthlyStats', 'schoolPeriodStats']
        && hasRole(['reviewer']) && isInOwnAreas();
    }

    match /auditLog/{entryId} {
      allow read: if hasRole(['admin']);
    }

    match /diagnostics/{diagnosticsId} {
      allow read: if hasRole(['admin']);
      allow create: if hasRole(['teacher', 'officer', 'reviewer', 'admin'])
        && writesOwnDocument('userId')
        && request.resource.data.role == request.auth.token.role
        && request.resource.data.createdAt == request.time
        && request.resource.data.errorCodes.size() <= 20
        && writesExactly(['formatVersion', 'userId', 'userName', 'role', 'appVersion', 'platform',
          'permissions', 'queueCounts', 'errorCodes', 'createdAt']);
    }
  }
}
