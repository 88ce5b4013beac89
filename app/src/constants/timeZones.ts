/** One zone for each of Brazil's clocks, west to east. The API takes any IANA name. */
export const BRAZIL_TIME_ZONES = {
  'America/Rio_Branco': 'Rio Branco (UTC−5)',
  'America/Manaus': 'Manaus, Cuiabá, Campo Grande (UTC−4)',
  'America/Sao_Paulo': 'Brasília, São Paulo (UTC−3)',
  'America/Noronha': 'Fernando de Noronha (UTC−2)',
};
