import type { Messages } from './messages';

export const reportMessages = {
  too_many_for_pdf: [
    'A PDF holds at most 5,000 rows. Export it as XLSX, or choose a shorter period.',
    'Um PDF comporta no máximo 5.000 linhas. Exporte em XLSX ou escolha um período menor.',
  ],
  too_much_text_for_pdf: [
    'These texts are too long for a PDF. Export them as XLSX, or leave out the column of text.',
    'Estes textos são longos demais para um PDF. Exporte em XLSX ou retire a coluna de texto.',
  ],
  too_many_for_spreadsheet: [
    'A spreadsheet holds at most 1,048,575 rows. Choose a shorter period.',
    'Uma planilha comporta no máximo 1.048.575 linhas. Escolha um período menor.',
  ],
  not_for_this_report: [
    'This option does not apply to that report.',
    'Esta opção não se aplica a esse relatório.',
  ],
} as const satisfies Messages;
