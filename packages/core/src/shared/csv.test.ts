import { expect, it } from 'vitest';
import { moneyCell, toCsv } from './csv';

it('keeps the name =2+3 as text and -100.00 as a number', () => {
  expect(toCsv([['=2+3', moneyCell(-10000, 'USD'), -2, '-2', '@home', null]])).toBe(
    "'=2+3,-100.00,-2,'-2,'@home,\r\n",
  );
});

it('quotes what would split a row', () => {
  expect(toCsv([['Lee, "Jo"', 'two\nlines', 'a;=1']])).toBe('"Lee, ""Jo""","two\nlines","a;=1"\r\n');
});

it('starts a file with a byte-order mark and its header', () => {
  expect(toCsv([['Zoë', moneyCell(15000, 'JPY')]], ['Name', 'Deposit'])).toBe(
    '\ufeffName,Deposit\r\nZoë,15000\r\n',
  );
});
