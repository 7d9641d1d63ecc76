import { gain } from '../../baseball/format';
import { shortName } from '../../baseball/player-names';
import {
  callsSummary,
  comparisonOf,
  leadingOptions,
  outlookOf,
  verdictOf,
} from '../../baseball/report/calls';
import type { ReportedCall } from '../../baseball/report/report';
import { situationName, stakesOf } from '../../baseball/report/words';
import { TACTIC_NAMES } from '../../baseball/tactics/names';
import { html, type Html } from '../html';
import { printTable, type PrintColumn } from '../print-table';

const called = (call: ReportedCall) =>
  html`<div class="strong">${TACTIC_NAMES[call.tactic]}, ${shortName(call.who)}</div>
    <div class="note">${situationName(call.situation)}</div>
    <div class="note">${stakesOf(call)}</div>`;

const shown = (call: ReportedCall) => [
  leadingOptions(call).map(
    (option) =>
      html`<div class="option note ${option.tactic === call.tactic && 'strong'}">
        <span>${TACTIC_NAMES[option.tactic]}</span>
        <span class="figure">${option.share}%</span>
        <span class="figure">${gain(option.gain, call.shown.basis)}</span>
      </div>`,
  ),
  html`<div class="note">${outlookOf(call)}</div>`,
];

const judged = (call: ReportedCall) =>
  html`<div class="strong ${call.isGood ? 'good' : 'bad'}">${verdictOf(call)}</div>
    <div class="note">${comparisonOf(call)}</div>
    <div class="note">${call.play}</div>`;

const COLUMNS: PrintColumn<ReportedCall>[] = [
  { title: 'Call', text: called },
  { title: 'The advisor showed', text: shown, isWords: true },
  { title: 'Decision and outcome', text: judged, isWords: true },
];

export const printCalls = (calls: readonly ReportedCall[]): Html =>
  html`<section class="calls">
    <h2>Calls <span class="note">${callsSummary(calls)}</span></h2>
    ${printTable(COLUMNS, calls)}
  </section>`;
