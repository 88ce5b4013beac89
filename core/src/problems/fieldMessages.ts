import type { Messages } from './messages';

export const fieldMessages = {
  invalid_input: [
    'Some fields need correcting: {fields}.',
    'Alguns campos precisam de correção: {fields}.',
  ],
  required: ['This field is required.', 'Este campo é obrigatório.'],
  wrong_type: ['This must be a JSON {type}.', 'Isto deve ser do tipo JSON {type}.'],
  invalid_value: ['This value is not allowed.', 'Este valor não é permitido.'],
  too_long: ['Use at most {max} characters.', 'Use no máximo {max} caracteres.'],
  too_many: ['Choose at most {max}.', 'Escolha no máximo {max}.'],
  not_an_option: ['Use one of: {options}.', 'Use uma destas opções: {options}.'],
  invalid_id: ['This is not a UUID.', 'Isto não é um UUID.'],
  invalid_time: [
    'Use a date and time with its zone, such as 2027-01-06T13:00:00Z.',
    'Use data e hora com fuso, como 2027-01-06T13:00:00Z.',
  ],
  invalid_day: [
    'Use a real day, written as YYYY-MM-DD.',
    'Use um dia real, no formato AAAA-MM-DD.',
  ],
  period_reversed: [
    'The last day cannot come before the first.',
    'O último dia não pode vir antes do primeiro.',
  ],
  phone_invalid: ['This is not a valid phone number.', 'Este número de telefone não é válido.'],
  phone_no_area_code: [
    'The area code is missing. Type it like (11) 91234-5678.',
    'Falta o DDD. Digite como (11) 91234-5678.',
  ],
} as const satisfies Messages;
