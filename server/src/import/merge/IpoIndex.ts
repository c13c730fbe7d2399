import type { Ipo } from '@lotbook/core';

import { normalizeCompanyName, slugifyCompanyName } from './companyName';

function getSymbolKey(symbol: string): string {
  return `symbol:${symbol.trim().toUpperCase()}`;
}

function getNameKey(name: string): string {
  return `name:${normalizeCompanyName(name)}`;
}

function listKeys({ name, symbol }: Ipo): string[] {
  return symbol === null ? [getNameKey(name)] : [getNameKey(name), getSymbolKey(symbol)];
}

/** The issues as an import has changed them so far, indexed by ID, symbol and normalised name. */
export class IpoIndex {
  private readonly iposById = new Map<string, Ipo>();
  private readonly iposByKey = new Map<string, Set<Ipo>>();

  constructor(ipos: readonly Ipo[]) {
    for (const ipo of ipos) this.setIpo(ipo);
  }

  setIpo(ipo: Ipo): void {
    const previousIpo = this.iposById.get(ipo.id);
    if (previousIpo !== undefined) {
      for (const key of listKeys(previousIpo)) this.iposByKey.get(key)?.delete(previousIpo);
    }
    this.iposById.set(ipo.id, ipo);
    for (const key of listKeys(ipo)) {
      const ipos = this.iposByKey.get(key) ?? new Set();
      this.iposByKey.set(key, ipos.add(ipo));
    }
  }

  findById(id: string): Ipo | undefined {
    return this.iposById.get(id);
  }

  listBySymbol(symbol: string): Ipo[] {
    return [...(this.iposByKey.get(getSymbolKey(symbol)) ?? [])];
  }

  listByName(name: string): Ipo[] {
    return [...(this.iposByKey.get(getNameKey(name)) ?? [])];
  }

  /** Returns an unused ID, such as `kaveri-grid-systems-2027`. */
  generateId(name: string, year: string): string {
    const stem = `${slugifyCompanyName(name)}-${year}`;
    let id = stem;
    for (let suffix = 2; this.iposById.has(id); suffix += 1) id = `${stem}-${suffix}`;
    return id;
  }
}
