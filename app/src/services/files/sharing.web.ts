import { fileTypeOf } from '@clinic-crm/core/reports';
import { MINUTE_MS } from '@clinic-crm/core/time';

import type * as native from './sharing';

let printFrame: HTMLIFrameElement | undefined;

export const clearSharedFiles: typeof native.clearSharedFiles = () => {
  printFrame?.remove();
  printFrame = undefined;
};

export const shareFile: typeof native.shareFile = (name, content) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: fileTypeOf(name)?.mimeType }));
  link.download = name;
  link.click();
  // Safari reads the address only after it has asked whether to download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  return Promise.resolve();
};

/** A page cannot make a PDF by itself, so this opens the print dialog on the layout. */
export const sharePdf: typeof native.sharePdf = async (name, html, _orientation, signal) => {
  clearSharedFiles();
  const frame = document.createElement('iframe');
  printFrame = frame;
  frame.title = name;
  frame.tabIndex = -1;
  frame.ariaHidden = 'true';
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.srcdoc = html;
  await new Promise(loaded => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  const page = frame.contentWindow;
  if (!page || signal?.aborted) {
    clearSharedFiles();
    return;
  }

  // "Save as PDF" proposes a title as the file's name: the frame's in some browsers, ours in others.
  const { title } = document;
  document.title = page.document.title = name.replace(/\.pdf$/, '');
  try {
    page.print();
  } finally {
    document.title = title;
  }
};
