import type { Queries } from '../../database/database';
import type { Tables } from '../../database/tables';
import { addMissingPartners, partnersAfter } from '../../models/admin/rewards';
import { nameKey } from '../../rules/names';
import { newId } from '../../secrets';
import { quoted } from '../limits';
import { eachInTurns, eachStored, inBatches } from '../turns';

type Partner = Tables['partners'];
type Naming = { fields: { partner?: string } };

interface Partners {
  notes: string[];
  idOf(name: string): string;
  addNew(tx: Queries): Promise<void>;
}

function noteOn(heading: string, partners: Set<Partner>): string[] {
  const names = [...partners].slice(0, 20).map(({ name }) => quoted(name));
  const rest = partners.size > names.length ? ` and ${partners.size - names.length} more` : '';
  return partners.size > 0 ? [`${heading}: ${names.join(', ')}${rest}.`] : [];
}

/** Finds the partner that each reward names, or plans a new one. */
export async function findPartners(db: Queries | undefined, rewards: Naming[]): Promise<Partners> {
  const byName = new Map<string, Partner>();
  await eachStored(
    async (after) => (db ? partnersAfter(db, after) : []),
    (partner) => {
      const key = nameKey(partner.name);
      if (byName.get(key)?.retiredAt !== null) byName.set(key, partner);
    },
  );

  const added = new Set<Partner>();
  const retired = new Set<Partner>();
  const idsAsSpelt = new Map<string, string>();
  function idOf(name: string): string {
    const known = idsAsSpelt.get(name);
    if (known) return known;
    const key = nameKey(name);
    const partner = byName.get(key) ?? { id: newId(), name, category: '', retiredAt: null };
    if (!byName.has(key)) added.add(partner);
    if (partner.retiredAt !== null) retired.add(partner);
    byName.set(key, partner);
    idsAsSpelt.set(name, partner.id);
    return partner.id;
  }
  await eachInTurns(rewards, ({ fields }) => fields.partner && idOf(fields.partner));

  return {
    notes: [...noteOn('New partners', added), ...noteOn('Retired partners, whose rewards the app hides', retired)],
    idOf,
    async addNew(tx) {
      for await (const batch of inBatches([...added])) await addMissingPartners(tx, batch);
    },
  };
}
