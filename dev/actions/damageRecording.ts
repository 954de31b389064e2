import type { PanelAction } from '../action';

export default {
  label: 'Damage the latest recording',
  restarts: true,
  run: ({ storage }) =>
    storage.query(`UPDATE chunks SET frames = zeroblob(length(frames)) WHERE second = 1
      AND recordingId = (SELECT id FROM recordings ORDER BY startedAt DESC)`),
} satisfies PanelAction;
