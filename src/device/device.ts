import type { ComponentType } from 'react';
import type { Database } from './database';

export interface TextFile {
  /** With its extension, and already safe for a file system. */
  name: string;
  type: 'text' | 'csv' | 'backup';
  text: string;
}

export interface PrintedFile {
  /** With its extension, and already safe for a file system. */
  name: string;
  html: string;
  paper: 'a4' | 'letter';
}

/** The tapped control's frame in the window. An iPad's share sheet points at it. */
export interface Anchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PickedFile {
  name: string;
  /** In bytes, known before reading so that an oversized file is refused at once. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** Random access to a file that may be too large to hold in memory. */
export interface RangeReader {
  /** The bytes from `start` up to `end`, exclusive. Fewer, or none, at the end of the file. */
  readRange(start: number, end: number): Promise<Uint8Array>;
}

/** `unknown` if the system does not report whether the user cancelled. */
export type ShareResult = 'saved' | 'unknown';

/** A temporary file that is written in chunks, because it may be too large to hold in memory. */
export interface FileWriter {
  appendBytes(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Opens the system share sheet on the finished file. Cancelling the sheet is not an error. */
  shareFile(anchor?: Anchor): Promise<ShareResult>;
}

export interface Toast {
  kind: 'done' | 'error';
  /** The whole message: Android shows nothing else. */
  title: string;
}

export interface DayPickerProps {
  label: string;
  /** A local calendar day, `2027-04-17`. */
  value: string;
  scheme: 'light' | 'dark';
  onChange: (day: string) => void;
}

/** All that the app asks of the machine under it. Each entry point builds one. */
export interface Device {
  database: Database;
  /** Hands a file to the system share sheet. Cancelling the sheet is not an error. */
  share(file: TextFile, anchor?: Anchor): Promise<void>;
  /** Passes `message` to the share sheet as text, which a chat app posts inline. */
  shareMessage(message: string): Promise<void>;
  /** Creates an empty temporary file, replacing any of the same name. */
  createFileWriter(file: Omit<TextFile, 'text'>): FileWriter;
  /** Prints HTML to a PDF and hands that to the share sheet. */
  sharePdf(file: PrintedFile, anchor?: Anchor): Promise<void>;
  /** Deletes every temporary file that sharing or picking has left. */
  eraseTemporaryFiles(): Promise<void>;
  /** Null when the user cancels. */
  pickFile(): Promise<(PickedFile & RangeReader) | null>;
  toast(toast: Toast): void;
  /** Keeps the display on until the returned function is called. */
  keepAwake(): () => void;
  now(): Date;
  /** Short, and valid under `idSchema`. */
  newId(): string;
  DayPicker: ComponentType<DayPickerProps>;
}
