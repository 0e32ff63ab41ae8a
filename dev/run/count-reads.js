// Loaded ahead of each function's process, since the Firestore emulator counts nothing. It appends a byte to
// one file for every document read, as hosted Firestore would bill it, so the file's size is the total.
const { openSync, writeSync } = require('node:fs');

const tally = openSync(process.env.BANQUETTE_READS_FILE, 'a');

function billed(result) {
  return Math.max(1, result.length ?? result.size ?? 1);
}

function countResultsOf(prototype, method) {
  const read = prototype[method];
  prototype[method] = function (...args) {
    return read.apply(this, args).then((result) => {
      writeSync(tally, '.'.repeat(billed(result)));
      return result;
    });
  };
}

// The CLI loads this too. Only a function's own process has both of these.
if (process.env.FUNCTIONS_EMULATOR && process.env.PORT) {
  const { Firestore, Query, Transaction } = require('firebase-admin/firestore');
  // A single document's `get` goes through `getAll`.
  countResultsOf(Firestore.prototype, 'getAll');
  countResultsOf(Query.prototype, 'get');
  // The class of counts and sums is not exported. Each counts as one read.
  countResultsOf(Object.getPrototypeOf(new Firestore().collection('any').count()), 'get');
  countResultsOf(Transaction.prototype, 'get');
  countResultsOf(Transaction.prototype, 'getAll');
}
