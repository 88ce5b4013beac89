export const byName = (one: { name: string }, other: { name: string }): number =>
  one.name.localeCompare(other.name, 'pt-BR');
