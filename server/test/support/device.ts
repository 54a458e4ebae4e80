import { exchangeRecords } from '@metabolic/core/sync/exchange';
import { RecordStore } from '@metabolic/core/sync/recordStore';
import { memoryStorage } from '@metabolic/core/sync/storage';
import { openSession } from '../../src/services/sessions';

class Mishap extends Error {}

/** A real record store on storage that can crash, joined to `server` by a network that can fail. */
export class Device {
  values = new Map();
  writesBeforeCrash = Infinity;

  constructor(server, phone, id, now = Date.now) {
    Object.assign(this, { server, phone, id, now });
    this.restart();
  }

  restart() {
    const storage = memoryStorage(this.values);
    const write = async (writes) => {
      await storage.write(writes.slice(0, this.writesBeforeCrash));
      this.writesBeforeCrash -= writes.length;
      if (this.writesBeforeCrash < 0) throw new Mishap();
    };
    this.store = new RecordStore(
      { ...storage, write },
      { id: this.id, now: this.now, newId: () => crypto.randomUUID() },
    );
  }

  /** Resolves to whether `work` finished. After a crash the device has started again. */
  async attempt(work, crashAfter = Infinity) {
    this.writesBeforeCrash = crashAfter;
    try {
      await work();
      return true;
    } catch (error) {
      if (!(error instanceof Mishap)) throw error;
      return false;
    } finally {
      if (this.writesBeforeCrash < 0) this.restart();
      this.writesBeforeCrash = Infinity;
    }
  }

  async signIn() {
    this.session = this.server.withToken(await openSession(this.server.db, this.phone, 0));
  }

  async post(request) {
    const { status, body } = await this.session.post('/sync', request);
    if (status === 200) return body;
    if (status !== 401) throw new Error(body.message);
    await this.signIn();
    throw new Mishap();
  }

  /** `meanwhile` runs while the first answer is on its way. */
  sync({ lose, crashAfter, meanwhile } = {}) {
    const post = async (request) => {
      this.lastRequest = request;
      if (lose === 'request') throw new Mishap();
      const response = await this.post(request);
      await meanwhile?.();
      meanwhile = undefined;
      if (lose === 'response') throw new Mishap();
      return response;
    };
    return this.attempt(() => exchangeRecords(this.store, post), crashAfter);
  }
}
