import type { Strings } from './types';

export const commonStrings = {
  back: ['Back', 'Voltar'],
  cancel: ['Cancel', 'Cancelar'],
  close: ['Close', 'Fechar'],
  done: ['Done', 'Concluir'],
  save: ['Save', 'Salvar'],
  retry: ['Retry', 'Tentar novamente'],
  search: ['Search', 'Buscar'],
  clear: ['Clear', 'Limpar'],
  choose: ['Choose', 'Escolher'],
  date: ['Date', 'Data'],
  time: ['Time', 'Hora'],
  loading: ['Loading', 'Carregando'],
  nothingFound: ['Nothing found', 'Nada encontrado'],
  showTyped: ['Show what I typed', 'Mostrar o que digitei'],
  hideTyped: ['Hide what I typed', 'Ocultar o que digitei'],
  discardTitle: ['Discard your changes?', 'Descartar as alterações?'],
  discardMessage: ['What you typed has not been saved.', 'O que você digitou ainda não foi salvo.'],
  discard: ['Discard', 'Descartar'],
  keepEditing: ['Keep editing', 'Continuar editando'],
  failureTitle: ['Something went wrong', 'Algo deu errado'],
  failureMessage: [
    'This could not be shown. Try again.',
    'Não foi possível carregar. Tente novamente.',
  ],
} as const satisfies Strings;
