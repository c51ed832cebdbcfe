import type { EntryType } from '../entry';
import { normalizeSearchText } from '../searchText';

// Every list holds labels in the form that `normalizeLabel` returns: English
// first, then German, French, Spanish and Portuguese.

export const TYPE_LABELS: Record<EntryType, string[]> = {
  in: splitLabels(`
    money in, in, cash in, paid in, amount in, income, sale, sales, revenue,
    takings, received, amount received, inflow, deposit, deposits, deposit amt,
    deposit amount, credit, credits, credit amount, cr, einnahme, einnahmen,
    recette, recettes, ingreso, ingresos, venta, ventas, receita, receitas,
    entrada, entradas`),
  out: splitLabels(`
    money out, out, cash out, paid out, amount out, expense, expenses,
    expenditure, cost, costs, purchase, purchases, spent, amount spent, outflow,
    withdrawal, withdrawals, withdrawn, withdrawal amt, withdrawal amount,
    debit, debits, debit amount, dr, ausgabe, ausgaben, depense, depenses,
    gasto, gastos, egreso, egresos, compra, compras, despesa, despesas, saida,
    saidas`),
};

/** In a type column, these can also name the kind of card that paid. */
export const CARD_LABELS = ['credit', 'debit'];

/** The column names of each role. An earlier name takes precedence. */
export const COLUMN_LABELS = {
  date: splitLabels(`
    date, transaction date, booking date, posting date, sale date, payment date,
    date time, timestamp, day, datum, buchungstag, date d operation, fecha,
    data`),
  title: splitLabels(`
    title, description, transaction description, item, item name, items,
    particulars, narration, details, product, service, what, name, payee, titel,
    beschreibung, bezeichnung, verwendungszweck, buchungstext, text, titre,
    libelle, designation, titulo, concepto, descripcion, producto, descricao,
    historico, category, category name`),
  amount: splitLabels(`
    amount, transaction amount, total, total amount, total price, sum, value,
    betrag, summe, montant, importe, monto, valor`),
  type: splitLabels(`
    in out, in or out, type in out, income expense, direction, type,
    transaction type, entry type, kind, debit credit, dr cr, typ, art, tipo`),
  moneyIn: TYPE_LABELS.in,
  moneyOut: TYPE_LABELS.out,
  note: splitLabels(`
    note, notes, memo, comment, comments, remark, remarks, notiz, bemerkung,
    commentaire, nota, notas, observacao, description, details`),
  currency: splitLabels('currency, wahrung, devise, moneda, moeda'),
  id: ['salejot id'],
};

export const BALANCE_WORDS = splitLabels('balance, saldo, solde');

export const TOTAL_WORDS = splitLabels(`
  total, totals, subtotal, sum, profit, summe, zwischensumme, gesamt,
  gesamtsumme, anfangsbestand, endbestand, totaux, totales`).concat(
  BALANCE_WORDS,
);

/** Words that accompany a total word, as in `Balance brought forward`. */
export const TOTAL_QUALIFIERS = splitLabels(`
  grand, sub, net, gross, running, opening, closing, starting, beginning, ending,
  previous, brought, carried, forward, down, b, c, d, f, as, at, for, of, the,
  day, daily, week, weekly, month, monthly, year, yearly, sous, du, mois,
  initial, final, inicial, anterior, del, do, dia, mes`);

/** The names of each month, from January. */
export const MONTH_NAMES = [
  'january, januar, janvier, enero, janeiro',
  'february, februar, fevrier, febrero, fevereiro',
  'march, marz, mrz, mars, marzo, marco',
  'april, avril, abril',
  'may, mai, mayo, maio',
  'june, juni, juin, junio, junho',
  'july, juli, juillet, julio, julho',
  'august, aout, agosto',
  'september, septembre, septiembre, setembro',
  'october, oktober, octobre, octubre, outubro',
  'november, novembre, noviembre, novembro',
  'december, dezember, decembre, diciembre, dezembro',
].map(splitLabels);

/** Reduces `text` to lower-case words without accents or punctuation. */
export function normalizeLabel(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** True if `text` has a word for a direction, as `Card sales` does. */
export function hasTypeWord(text: string): boolean {
  return normalizeLabel(text)
    .split(' ')
    .some(
      word => TYPE_LABELS.in.includes(word) || TYPE_LABELS.out.includes(word),
    );
}

function splitLabels(list: string): string[] {
  return list.split(',').map(label => label.trim());
}
