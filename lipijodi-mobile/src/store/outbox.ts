import { MAX_BATCH_EVENTS } from 'lipijodi-backend/contract';

import type { StatsClient } from '@/api/stats-client';
import type { UsageEvent } from '@/api/usage-events';
import type { Services } from '@/lib/services';
import { EMPTY_OUTBOX, OutboxSchema, type Profile, type StoredOutbox } from '@/store/format';
import { OUTBOX_KEY } from '@/store/keys';
import { withSettings } from '@/store/profile';
import type { ProfileStore } from '@/store/profile-store';
import { createSavedStore, type Disk, type Saved, type SavedStore } from '@/store/saved-store';
import { takeTurns } from '@/store/turns';

const MAX_QUEUED_EVENTS = 500;

/** Usage statistics on their way to the server. `record` and `flush` never reject. */
export interface Outbox extends SavedStore<StoredOutbox> {
  record: (event: UsageEvent) => Promise<void>;
  /** Sends deletion requests, then events. */
  flush: () => Promise<void>;
  setEnabled: (enabled: boolean) => Promise<void>;
  /** Stores the request under a fresh install id; `flush` sends it. */
  requestDeletion: () => Promise<void>;
}

/** The id that events may be kept and sent under, or null when none may be. */
function consentingId({ value: { settings }, fault }: Saved<Profile>): string | null {
  return !fault && settings.onboarded && settings.statsEnabled ? settings.installId : null;
}

export function createOutbox(disk: Disk, profile: ProfileStore, services: Services): Outbox {
  const { stats, now, newId } = services;
  const queue = createSavedStore(disk, OUTBOX_KEY, OutboxSchema, EMPTY_OUTBOX);
  const asOnlySender = takeTurns();
  let consent = new AbortController();

  profile.subscribe((next, previous) => {
    if (consentingId(next) === consentingId(previous)) return;
    consent.abort();
    consent = new AbortController();
  });

  /** Drops events recorded under a consent that has ended, even if the app was killed midway. */
  function stillWanted(stored: StoredOutbox): StoredOutbox {
    const isStale = stored.installId !== consentingId(profile.getState());
    return isStale && stored.events.length > 0 ? EMPTY_OUTBOX : stored;
  }

  async function enqueue({ name, pair, counts }: UsageEvent): Promise<void> {
    const props = { known: pair.knownScript, target: pair.targetScript, ...counts };
    const event = { name, props, at: new Date(now()).toISOString() };
    await profile.latest();
    await queue.update((stored) => {
      const installId = consentingId(profile.getState());
      const events = [...stillWanted(stored).events, event].slice(-MAX_QUEUED_EVENTS);
      return installId ? { installId, events } : stored;
    });
  }

  async function sendDeletions(client: StatsClient): Promise<void> {
    for (const installId of (await profile.latest()).pendingDeletions) {
      if ((await client.requestDeletion(installId)) !== 'accepted') continue;
      await profile.update((latest) => ({
        ...latest,
        pendingDeletions: latest.pendingDeletions.filter((id) => id !== installId),
      }));
    }
  }

  /** True if a batch left the queue, so that another may follow. */
  async function sendBatch(client: StatsClient): Promise<boolean> {
    await profile.latest();
    const { signal } = consent;
    const { installId, events } = await queue.update(stillWanted);
    const batch = events.slice(0, MAX_BATCH_EVENTS);
    if (!installId || batch.length === 0 || signal.aborted) return false;
    const delivery = await client.sendEvents({ installId, events: batch }, signal);
    if (delivery === 'postponed') return false;

    // Matched by content, as the queue may have grown or overflowed while the batch was out.
    const settled = new Set(batch.map((event) => JSON.stringify(event)));
    await queue.update((stored) => ({
      ...stored,
      events: stored.events.filter((event) => !settled.has(JSON.stringify(event))),
    }));
    return true;
  }

  async function flush(): Promise<void> {
    if (!stats) return;
    await asOnlySender(async () => {
      await sendDeletions(stats);
      while (await sendBatch(stats));
    }).catch(() => {});
  }

  async function record(event: UsageEvent): Promise<void> {
    if (!stats) return;
    await enqueue(event).catch(() => {});
    void flush();
  }

  /** After consent has ended nothing in the queue can be sent, so a failure here is harmless. */
  async function discardQueue(): Promise<void> {
    await queue.overwrite(() => EMPTY_OUTBOX).catch(() => {});
  }

  async function setEnabled(statsEnabled: boolean): Promise<void> {
    await profile.changeSettings({ statsEnabled });
    await (statsEnabled ? queue.load() : discardQueue());
  }

  async function requestDeletion(): Promise<void> {
    await profile.update((latest) => ({
      ...withSettings(latest, { installId: newId() }),
      pendingDeletions: [...latest.pendingDeletions, ...(stats ? [latest.settings.installId] : [])],
    }));
    await discardQueue();
  }

  return { ...queue, record, flush, setEnabled, requestDeletion };
}
