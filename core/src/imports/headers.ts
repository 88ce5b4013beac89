import { IMPORT_FIELDS, type ImportField } from './contract';
import { wordKey } from './words';

/** Matched against a header's `wordKey`. Within a field, the likelier wording comes first. */
const HEADERS: Record<ImportField, RegExp[]> = {
  name: [
    /^(nomecompleto|fullname)(d[oae])?(paciente|cliente)?$/,
    /^nomes?(d[oae])?(paciente|cliente|lead|contato)?$|^(patient|client|customer|lead|contact)?s?name$/,
    /^(primeironome|firstname|givenname)$/,
    /^(paciente|cliente|patient|client|customer)s?$/,
    /^(lead|contato|contact)s?$/,
  ],
  phone: [
    /^(n(umero|o)?d[eo])?(cel|celular|whats|whatsapp|wpp|zap|mobile|cell)(?!.*(label|type|tipo)$)/,
    /^(n(umero|o)?d[eo])?(tel|fone)(?!.*(label|type|tipo)$)|phone(number)?\d*(value)?$/,
    /^(contato|contact|contactnumber|numero|number)$/,
  ],
  source: [
    /^(origem|fonte|canal)(d[oe](lead|contato|paciente))?$|^(lead|contact)?source$/,
    /^(como(nos)?conheceu|midia|origin|channel|plataforma|platform)$/,
  ],
  exams: [/^(exame|exam|procedimento|procedure)s?(deinteresse|ofinterest|desejados?|\d)?$/],
  owner: [
    /^(atendente|owner|leadowner|assignedto|assignee|vendedora?|consultora?)$/,
    /^(responsavel|responsible)(pelolead|peloatendimento)?$/,
  ],
  stage: [/^(etapa|fase|estagio)(dofunil|atual)?$|^stage$/, /^(lead)?status$|^situacao$/],
  lossReason: [/^motivod[ae]perda$|^(loss|lost)reason$|^reasonlost$/, /^(motivo|reason)$/],
  scheduledAt: [
    /^(datad[oae])?(agendamento|consulta)$|^agendad[oa](para|em)$|^datadoexame$/,
    /^appointment(date|at)?$|^scheduled(at|for|date)$/,
  ],
  createdAt: [
    /^(criad[oa]|cadastrad[oa])(em)?$|^(data(d[eoa])?)?(criacao|cadastro|entrada)$/,
    /^(date)?created(at|on|time|date)?$|^creationdate$/,
    /^(data|date|datahora|dataehora|datadocontato|primeirocontato|carimbodedatahora|timestamp)$/,
  ],
  notes: [/^(obs|observac(ao|oes)|anotac(ao|oes)|notas?|comentarios?|notes?|comments?|remarks)$/],
};

/** Columns that only complete another: they come before or after it in the value. */
export const NAME_ENDINGS = [
  /^(middlename|nomedomeio)$/,
  /^(lastname|familyname|surname|sobrenome)$/,
];
export const AREA_CODE = /^(ddd|areacode)$/;
export const TIME_OF_DAY = /^(hora|horario|time)(d[oa](agendamento|consulta|exame))?$/;

/** How likely the header is to name this field: 0 is the likeliest, and -1 means that it does not. */
export const headerRank = (field: ImportField, key: string): number =>
  HEADERS[field].findIndex(pattern => pattern.test(key));

/** A remark such as "(com DDD)" says nothing about which column it is. */
export const headerKey = (header: string): string =>
  wordKey(header.slice(0, 100).replace(/\(.*\)|\[.*\]/, ''));

/** How many different fields a row of cells names. */
export function countHeaders(cells: readonly string[]): number {
  const keys = cells.map(headerKey);
  const named = keys.map(key => IMPORT_FIELDS.find(field => headerRank(field, key) >= 0));
  return new Set(named.filter(Boolean)).size;
}
