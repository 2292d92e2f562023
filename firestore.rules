rules_version = '2';

// The shapes here mirror src/types/records.ts. Whatever no rule allows is denied, which covers every
// hard delete and all of joinAttempts.
service cloud.firestore {
  match /databases/{database}/documents {

    // ─── Roles ───

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An id may hold an underscore, so a membership's path alone does not prove whose it is.
    function grants(membership, roles) {
      return membership.userId == request.auth.uid && membership.role in roles;
    }

    function hasRole(teamId, roles) {
      return request.auth != null
        && grants(get(/databases/$(database)/documents/memberships/$(teamId + '_' + request.auth.uid)).data, roles);
    }

    function isMember(teamId) {
      return hasRole(teamId, ['owner', 'editor', 'viewer']);
    }

    function canEdit(teamId) {
      return hasRole(teamId, ['owner', 'editor']);
    }

    function isOwner(teamId) {
      return hasRole(teamId, ['owner']);
    }

    // ─── Fields ───
    // Reading a missing field is an error, as is calling a method on the wrong type, and an error denies.
    // So a shape that reads each of its fields and counts them has none missing and none extra.

    function isId(value) {
      return value.matches('[\\w-]{1,128}');
    }

    // The SDK sends -0 as a float.
    function isBetween(value, low, high) {
      return (value is int || value == 0) && value >= low && value <= high;
    }

    // Device clocks can be days off, so a time need only be a safe integer.
    function isTime(value) {
      return value is int && value >= 0 && value <= 9007199254740991;
    }

    // NaN and the infinities give NaN.
    function isFinite(value) {
      return value - value == 0;
    }

    // A pattern counts code points, as the schemas do. size() would count an emoji twice.
    function isText(value, most) {
      return value.matches('(?s).{0,' + string(most) + '}');
    }

    // The class holds what JavaScript's trim() removes.
    function isName(value) {
      return isText(value, 40) && !value.matches('[\\s\\x0B\\p{Z}\\x{FEFF}]*');
    }

    function isDate(value) {
      return value.matches('\\d{4}-((0[1-9]|1[0-2])-(0[1-9]|1\\d|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)')
        || value.matches('(\\d\\d(0[48]|[2468][048]|[13579][26])|([02468][048]|[13579][26])00)-02-29');
    }

    // Only a list of strings without commas comes back the same from being joined and split.
    function areUpToSevenIds(ids) {
      let joined = ids.join(',');
      return ids == [] || (joined.matches('[\\w-]{1,128}(,[\\w-]{1,128}){0,6}') && joined.split(',') == ids);
    }

    // A write may evaluate 1,000 expressions. Checking 21 subs one by one takes more; field by field fits.
    function areSevenSubs(a, b, c, d, e, f, g) {
      return [a.size(), b.size(), c.size(), d.size(), e.size(), f.size(), g.size()].hasOnly([3])
        && areUpToSevenIds([a.inId, b.inId, c.inId, d.inId, e.inId, f.inId, g.inId])
        && areUpToSevenIds([a.outId, b.outId, c.outId, d.outId, e.outId, f.outId, g.outId].removeAll([null]))
        && isFinite(a.afterSeq + b.afterSeq + c.afterSeq + d.afterSeq + e.afterSeq + f.afterSeq + g.afterSeq);
    }

    // Rules have no loops. Copies of the first sub fill up the last seven.
    function areSubs(subs) {
      let s = subs.concat([subs[0], subs[0], subs[0], subs[0], subs[0], subs[0]]);
      return subs.size() <= 21
        && areSevenSubs(s[0], s[1], s[2], s[3], s[4], s[5], s[6])
        && (subs.size() <= 7 || areSevenSubs(s[7], s[8], s[9], s[10], s[11], s[12], s[13]))
        && (subs.size() <= 14 || areSevenSubs(s[14], s[15], s[16], s[17], s[18], s[19], s[20]));
    }

    // ─── Shapes ───

    function isProfile(data, userId) {
      return data.size() == 4
        && data.id == userId
        && isText(data.email, 320)
        && isText(data.displayName, 256)
        && isTime(data.createdAt);
    }

    function isTeamEdit(data) {
      return data.diff(resource.data).affectedKeys()
          .hasOnly(['name', 'division', 'seasonStartMonth', 'updatedAt', 'deviceId', 'syncedAt'])
        && isName(data.name)
        && data.division in ['open', 'women', 'mixed']
        && isBetween(data.seasonStartMonth, 1, 12);
    }

    // Each count below includes the six fields that isStamped reads.

    function isPlayer(data) {
      return data.size() == 12
        && isName(data.name)
        && isBetween(data.number, 0, 99)
        && data.position in ['handler', 'cutter', 'hybrid']
        && data.line in ['O', 'D', 'none']
        && data.genderMatch in ['mmp', 'fmp', 'none']
        && data.active is bool;
    }

    function isSession(data) {
      return data.size() == 10
        && isDate(data.date)
        && data.type in ['practice', 'game', 'tournament']
        && isText(data.note, 500)
        && isTime(data.createdAt);
    }

    function isMark(data) {
      return data.size() == 9
        && isId(data.sessionId)
        && isId(data.playerId)
        && data.id == data.sessionId + '_' + data.playerId
        && data.status in ['present', 'late', 'absent'];
    }

    function isGame(data) {
      return data.size() == 18
        && isName(data.opponent)
        && (data.tournament == null || isName(data.tournament))
        && (data.gameTo == null || isBetween(data.gameTo, 1, 25))
        && isBetween(data.playersOnField, 4, 7)
        && data.startOffense is bool
        && data.ratioRule in ['A', 'B', 'none']
        && data.firstMajority in ['mmp', 'fmp']
        && (data.halfAtScore == null || isBetween(data.halfAtScore, 1, 25))
        && (data.halfAfterIndex == null || isFinite(data.halfAfterIndex))
        && (data.trackerId == null || isId(data.trackerId))
        && isTime(data.startedAt)
        && (data.endedAt == null || isTime(data.endedAt));
    }

    function isPoint(data, gameId) {
      return data.size() == 18
        && data.gameId == gameId
        && isId(gameId)
        && isFinite(data.index)
        && data.startedOnOffense is bool
        && areUpToSevenIds(data.lineup)
        && (data.subs == [] || areSubs(data.subs))
        && data.majority in [null, 'mmp', 'fmp']
        && (data.pullerId == null || isId(data.pullerId))
        && (data.pullHangMs == null || isBetween(data.pullHangMs, 0, 15000))
        && data.pullOutcome in ['caught', 'landed', 'brick', 'none']
        && data.scoreOnly in [null, 'us', 'them']
        && data.cutShort is bool
        && isTime(data.createdAt);
    }

    function isAction(data, gameId) {
      return data.size() == 15
        && data.gameId == gameId
        && isId(gameId)
        && isId(data.pointId)
        && isFinite(data.seq)
        && data.type in ['pass', 'goal', 'throwaway', 'drop', 'stall', 'block', 'callahan', 'opp_turn', 'opp_goal']
        && (data.actorId == null || isId(data.actorId))
        && (data.receiverId == null || isId(data.receiverId))
        && data.tags is list
        && data.tags.size() <= 5
        && data.tags.hasOnly(['huck', 'layout', 'sky', 'greatest', 'callahan'])
        && isId(data.loggedBy)
        && isTime(data.createdAt);
    }

    // ─── Order ───

    // The greater (deleted, updatedAt, deviceId) wins. Equal passes, so sending twice is harmless.
    function isNotOlder(next, stored) {
      return next.deleted != stored.deleted
        ? next.deleted
        : (next.updatedAt != stored.updatedAt ? next.updatedAt > stored.updatedAt : next.deviceId >= stored.deviceId);
    }

    function isStamped(data, teamId, id) {
      return data.id == id
        && isId(id)
        && data.teamId == teamId
        && data.deleted is bool
        && isTime(data.updatedAt)
        && isId(data.deviceId)
        && data.syncedAt == request.time
        && (resource == null || isNotOlder(data, resource.data));
    }

    // No parent is looked up: a child may arrive before it, or after its deletion.
    function mayWrite(teamId, id) {
      return canEdit(teamId) && isStamped(request.resource.data, teamId, id);
    }

    // ─── Accounts ───

    match /users/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isUser(userId) && isProfile(request.resource.data, userId);
    }

    match /memberships/{id} {
      // Going by the id lets a user learn that their membership is gone.
      allow get: if request.auth != null && id == id.split('_')[0] + '_' + request.auth.uid;
      allow read: if isUser(resource.data.userId) || isOwner(resource.data.teamId);
    }

    match /invites/{code} {
      allow read: if canEdit(resource.data.teamId);
    }

    // ─── Teams and their records ───

    match /teams/{teamId} {
      allow get: if request.auth != null && (resource == null || isMember(teamId));
      allow update: if isOwner(teamId)
        && isStamped(request.resource.data, teamId, teamId)
        && isTeamEdit(request.resource.data);

      match /players/{id} {
        allow read: if isMember(teamId);
        allow create, update: if mayWrite(teamId, id) && isPlayer(request.resource.data);
      }

      match /sessions/{id} {
        allow read: if isMember(teamId);
        allow create, update: if mayWrite(teamId, id) && isSession(request.resource.data);
      }

      match /marks/{id} {
        allow read: if isMember(teamId);
        allow create, update: if mayWrite(teamId, id) && isMark(request.resource.data);
      }

      match /games/{gameId} {
        allow read: if isMember(teamId);
        allow create, update: if mayWrite(teamId, gameId) && isGame(request.resource.data);

        match /points/{id} {
          allow read: if isMember(teamId);
          allow create, update: if mayWrite(teamId, id) && isPoint(request.resource.data, gameId);
        }

        match /actions/{id} {
          allow read: if isMember(teamId);
          allow create, update: if mayWrite(teamId, id) && isAction(request.resource.data, gameId);
        }
      }
    }

    // A collection-group query has no path to go by. It can trust teamId, which every write pins to the path.

    match /{parent=**}/points/{id} {
      allow list: if isMember(resource.data.teamId);
    }

    match /{parent=**}/actions/{id} {
      allow list: if isMember(resource.data.teamId);
    }
  }
}
