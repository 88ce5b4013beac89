import type { Messages } from './messages';

export const intakeMessages = {
  file_missing: [
    'Send the spreadsheet as the multipart field "file".',
    'Envie a planilha no campo multipart "file".',
  ],
  file_too_large: [
    'The file is larger than {max} MB. Split it into smaller files.',
    'O arquivo tem mais de {max} MB. Divida-o em arquivos menores.',
  ],
  file_too_many_rows: [
    'The file has more than 5,000 rows. Split it into smaller files.',
    'O arquivo tem mais de 5.000 linhas. Divida-o em arquivos menores.',
  ],
  file_too_many_columns: [
    'The file has more than {max} columns. Delete those that you do not need.',
    'O arquivo tem mais de {max} colunas. Exclua as que não forem necessárias.',
  ],
  file_unpacks_too_large: [
    'This workbook is too large once unpacked. Copy the leads into a new one, or save it as CSV.',
    'Esta planilha fica grande demais ao ser aberta. Copie os leads para uma nova ou salve como CSV.',
  ],
  file_old_workbook: [
    'This is an old .xls workbook, or one with a password. Open it and use Save As to make an .xlsx or CSV file without a password.',
    'Esta planilha está no formato antigo .xls ou tem senha. Abra-a e use Salvar como para criar um arquivo .xlsx ou CSV sem senha.',
  ],
  file_unreadable: [
    'This file is damaged, or is not a CSV or XLSX file. Open it in your spreadsheet program and save it as .xlsx or CSV.',
    'Este arquivo está danificado ou não é CSV nem XLSX. Abra-o no seu programa de planilhas e salve como .xlsx ou CSV.',
  ],
  file_stray_quote: [
    'A quotation mark on line {line} is not closed properly. Correct it, or save the file as .xlsx.',
    'As aspas da linha {line} não foram fechadas corretamente. Corrija-as ou salve o arquivo como .xlsx.',
  ],
  file_empty: ['The file has no rows to import.', 'O arquivo não tem linhas para importar.'],
  sheet_unknown: ['The workbook has no such sheet.', 'A planilha não tem essa aba.'],
  mapping_invalid: [
    'Send a JSON object that gives each field its columns, such as {"name":[0],"phone":["Mobile"]}.',
    'Envie um objeto JSON com as colunas de cada campo, como {"name":[0],"phone":["Celular"]}.',
  ],
  mapping_unknown_column: [
    'The file has no column {column}.',
    'O arquivo não tem a coluna {column}.',
  ],
  mapping_incomplete: [
    'Choose the columns that hold the name and the phone.',
    'Escolha as colunas que têm o nome e o telefone.',
  ],
  day_in_future: ['Choose today or an earlier day.', 'Escolha hoje ou um dia anterior.'],

  row_extra_cells: [
    'This row has more cells than the header. Put text that contains the separator in quotation marks.',
    'Esta linha tem mais células que o cabeçalho. Coloque entre aspas o texto que contém o separador.',
  ],
  row_no_name: ['The name is missing.', 'Falta o nome.'],
  row_no_phone: ['The phone is missing.', 'Falta o telefone.'],
  row_too_long: [
    '{column} is longer than {max} characters.',
    '{column} tem mais de {max} caracteres.',
  ],
  row_phone_digits_lost: [
    'The phone lost its digits to scientific notation. Format the column as text and type it again.',
    'O telefone perdeu dígitos na notação científica. Formate a coluna como texto e digite-o de novo.',
  ],
  row_no_such_date: [
    '{column}: no such date. Write it like 31/01/2026 or 31/01/2026 14:30.',
    '{column}: esta data não existe. Escreva como 31/01/2026 ou 31/01/2026 14:30.',
  ],
  row_date_order: [
    '{column}: this file seems to put the month before the day. Choose the date order.',
    '{column}: este arquivo parece trazer o mês antes do dia. Escolha a ordem das datas.',
  ],
  row_created_in_future: [
    '{column}: the created date is in the future.',
    '{column}: a data de criação está no futuro.',
  ],

  whatsapp_bad_signature: [
    "X-Hub-Signature-256 does not match this body and the clinic's app secret.",
    'X-Hub-Signature-256 não corresponde a este corpo e à chave secreta do app da clínica.',
  ],
  whatsapp_bad_handshake: [
    'The verify token does not match.',
    'O token de verificação não confere.',
  ],
} as const satisfies Messages;
