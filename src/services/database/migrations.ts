const OF_SUBJECT = 'subjectId TEXT NOT NULL REFERENCES subjects (id) ON DELETE CASCADE';

/**
 * Entry n takes a database from `user_version` n to n + 1, in one transaction.
 * A released entry never changes: add another.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL)`,
    `INSERT INTO settings VALUES ('preferences', json_object('installId', hex(randomblob(16))))`,

    `CREATE TABLE subjects (
      id TEXT PRIMARY KEY,
      code TEXT NOT NULL,
      codeKey TEXT NOT NULL UNIQUE,
      conditionNote TEXT,
      affectedSide TEXT NOT NULL,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,

    `CREATE TABLE assessments (
      id TEXT PRIMARY KEY,
      ${OF_SUBJECT},
      startedAt INTEGER NOT NULL,
      finishedAt INTEGER,
      skipped TEXT NOT NULL,
      confirmedSide TEXT,
      updatedAt INTEGER NOT NULL
    )`,
    `CREATE INDEX assessmentsBySubject ON assessments (subjectId, startedAt)`,

    `CREATE TABLE recordings (
      id TEXT PRIMARY KEY,
      ${OF_SUBJECT},
      taskLabel TEXT,
      notes TEXT,
      startedAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL,
      status TEXT NOT NULL,
      durationMs INTEGER NOT NULL,
      frameCount INTEGER NOT NULL,
      trackedCount INTEGER NOT NULL,
      sampleRateHz INTEGER NOT NULL,
      viewMode TEXT,
      deviceModel TEXT,
      installId TEXT,
      tracker TEXT NOT NULL,
      sidesMadeWith TEXT NOT NULL,
      sidesChecked TEXT,
      restGeometry TEXT,
      assessmentId TEXT REFERENCES assessments (id) ON DELETE SET NULL,
      step TEXT,
      cues TEXT NOT NULL
    )`,
    `CREATE INDEX recordingsByTime ON recordings (startedAt)`,
    `CREATE INDEX recordingsBySubject ON recordings (subjectId, startedAt)`,
    `CREATE INDEX recordingsByTask ON recordings (taskLabel, startedAt)`,
    `CREATE INDEX recordingsByAssessment ON recordings (assessmentId)`,
    `CREATE INDEX recordingsCutShort ON recordings (id) WHERE status = 'capturing'`,

    // No foreign key: a restore writes frames ahead of their rows, and lists them in `restoring`.
    `CREATE TABLE chunks (
      recordingId TEXT NOT NULL,
      second INTEGER NOT NULL,
      checksum INTEGER NOT NULL,
      frames BLOB NOT NULL,
      PRIMARY KEY (recordingId, second)
    )`,
    `CREATE TRIGGER chunksGoWithRecording AFTER DELETE ON recordings
      BEGIN DELETE FROM chunks WHERE recordingId = old.id; END`,
    `CREATE TABLE restoring (recordingId TEXT PRIMARY KEY)`,

    `CREATE TABLE gradings (
      id TEXT PRIMARY KEY,
      ${OF_SUBJECT},
      recordingId TEXT REFERENCES recordings (id) ON DELETE SET NULL,
      assessmentId TEXT REFERENCES assessments (id) ON DELETE SET NULL,
      gradedSide TEXT NOT NULL,
      restingScores TEXT NOT NULL,
      voluntaryScores TEXT NOT NULL,
      synkinesisScores TEXT NOT NULL,
      restingTotal INTEGER NOT NULL,
      voluntaryTotal INTEGER NOT NULL,
      synkinesisTotal INTEGER NOT NULL,
      composite INTEGER NOT NULL,
      gradedAt INTEGER NOT NULL,
      rater TEXT,
      note TEXT,
      updatedAt INTEGER NOT NULL
    )`,
    `CREATE INDEX gradingsBySubject ON gradings (subjectId, gradedAt)`,
    `CREATE INDEX gradingsByRecording ON gradings (recordingId)`,
    `CREATE INDEX gradingsByAssessment ON gradings (assessmentId)`,

    `CREATE TABLE events (
      id TEXT PRIMARY KEY,
      ${OF_SUBJECT},
      kind TEXT NOT NULL,
      note TEXT,
      happenedAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,
    `CREATE INDEX eventsBySubject ON events (subjectId, happenedAt)`,

    // A subject has one routine, which shares its id.
    `CREATE TABLE routines (
      id TEXT PRIMARY KEY REFERENCES subjects (id) ON DELETE CASCADE,
      exercises TEXT NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,

    `CREATE TABLE practices (
      id TEXT PRIMARY KEY,
      ${OF_SUBJECT},
      startedAt INTEGER NOT NULL,
      durationMs INTEGER NOT NULL,
      tracker TEXT NOT NULL,
      installId TEXT,
      sidesMadeWith TEXT,
      sidesChecked TEXT,
      movements TEXT NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,
    `CREATE INDEX practicesBySubject ON practices (subjectId, startedAt)`,
  ],
  // A later side check is dated apart from edits, so that a restore can keep the latest of each.
  [
    'ALTER TABLE recordings ADD COLUMN sidesCheckedAt INTEGER',
    'ALTER TABLE practices ADD COLUMN sidesCheckedAt INTEGER',
  ],
];
