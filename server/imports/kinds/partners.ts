import type { Queries } from '../../database/database';
import type { Tables } from '../../database/tables';
import { addMissingPartners, partnersAfter } from '../../models/rewardImports';
import { newId } from '../../secrets';
import { quoted } from '../limits';
import { nameKey } from '../match';
import { eachInTurns, eachStored } from '../turns';

type Partner = Tables['partners'];
type Naming = { fields: { partner?: string } };

interface Partners {
  notes: string[];
  idOf(name: string): string;
  /** Stores those that these rewards name, unless they are stored already. */
  create(tx: Queries, rewards: Naming[]): Promise<void>;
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
  function partnerCalled(name: string): Partner {
    const key = nameKey(name);
    const known = byName.get(key);
    if (known) return known;
    const partner = { id: newId(), name, category: '', retiredAt: null };
    byName.set(key, partner);
    added.add(partner);
    return partner;
  }
  const namedBy = ({ fields }: Naming): Partner[] => (fields.partner ? [partnerCalled(fields.partner)] : []);
  await eachInTurns(rewards, (reward) => {
    for (const partner of namedBy(reward)) if (partner.retiredAt !== null) retired.add(partner);
  });

  return {
    notes: [...noteOn('New partners', added), ...noteOn('Retired partners, whose rewards the app hides', retired)],
    idOf: (name) => partnerCalled(name).id,
    create: (tx, batch) =>
      addMissingPartners(
        tx,
        [...new Set(batch.flatMap(namedBy))].filter((partner) => added.has(partner)),
      ),
  };
}
