import type { Queries } from '../../database/database';
import type { Tables } from '../../database/tables';
import { addMissingPartners, partnersAfter, patchPartners } from '../../models/admin/rewards';
import { nameKey } from '../../rules/names';
import { newId } from '../../lib/secrets';
import { forEachYielding, forEachStored, inBatches } from '../batches';
import { type Message, message, quoted } from '../message';

type Partner = Tables['partners'];
type PartnerReference = { partner?: string; address?: string };

interface Partners {
  notes: Message[];
  findOrAddId(name: string): string;
  save(tx: Queries): Promise<void>;
}

function listPartners(key: Message['key'], partners: Set<Partner>): Message[] {
  const names = [...partners].slice(0, 20).map(({ name }) => quoted(name));
  const count = partners.size - names.length;
  return names.length > 0 ? [message(key, { names: count > 0 ? message('andMore', { names, count }) : names })] : [];
}

/** Finds the partner that each reward names, or plans a new one, and plans to save the addresses that they give. */
export async function findPartners(db: Queries | undefined, rewards: PartnerReference[]): Promise<Partners> {
  const byName = new Map<string, Partner>();
  await forEachStored(
    async (after) => (db ? partnersAfter(db, after) : []),
    (partner) => {
      const key = nameKey(partner.name);
      if (byName.get(key)?.retiredAt !== null) byName.set(key, partner);
    },
  );

  const added = new Set<Partner>();
  const addresses = new Map<string, { id: string; address: string }>();
  const retired = new Set<Partner>();
  const idsByName = new Map<string, string>();
  function findOrAddId(name: string): string {
    const known = idsByName.get(name);
    if (known) return known;
    const key = nameKey(name);
    const partner = byName.get(key) ?? { id: newId(), name, category: '', retiredAt: null };
    if (!byName.has(key)) added.add(partner);
    if (partner.retiredAt !== null) retired.add(partner);
    byName.set(key, partner);
    idsByName.set(name, partner.id);
    return partner.id;
  }
  await forEachYielding(rewards, ({ partner, address }) => {
    const id = partner && findOrAddId(partner);
    if (id && address) addresses.set(id, { id, address });
  });

  return {
    notes: [...listPartners('newPartners', added), ...listPartners('retiredPartners', retired)],
    findOrAddId,
    async save(tx) {
      for await (const batch of inBatches([...added])) await addMissingPartners(tx, batch);
      for await (const batch of inBatches([...addresses.values()])) await patchPartners(tx, batch);
    },
  };
}
