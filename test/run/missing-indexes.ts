interface Field {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: Field[];
}

interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  indexes: { queryScope: string; order?: string; arrayConfig?: string }[];
}

/** The shape of firestore.indexes.json. */
export interface IndexFile {
  indexes: Index[];
  fieldOverrides: FieldOverride[];
}

/** Firestore ends every index with the document name, in the direction of the last ordered field. */
function withoutImpliedName(index: Index): Index {
  const last = index.fields.at(-1);
  const rest = index.fields.slice(0, -1);
  const implied = rest.findLast((field) => field.order)?.order ?? 'ASCENDING';
  return last?.fieldPath === '__name__' && last.order === implied ? { ...index, fields: rest } : index;
}

function keyOf({ collectionGroup, queryScope, fields }: Index) {
  const parts = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return [collectionGroup, queryScope, ...parts].join();
}

function indexesOf({ collectionGroup, fieldPath, indexes }: FieldOverride): Index[] {
  return indexes.map(({ queryScope, ...mode }) => ({
    collectionGroup,
    queryScope,
    fields: [{ fieldPath, ...mode }],
  }));
}

/** What must be added to the declared indexes for hosted Firestore to answer the queries that used these. */
export function missingIndexes(used: Index[], declared: IndexFile): IndexFile {
  const known = new Set(
    [...declared.indexes.map(withoutImpliedName), ...declared.fieldOverrides.flatMap(indexesOf)].map(keyOf),
  );
  const missing: IndexFile = { indexes: [], fieldOverrides: [] };

  for (const index of used.map(withoutImpliedName)) {
    const { collectionGroup, queryScope, fields } = index;
    if (known.has(keyOf(index))) continue;
    if (fields.length > 1) {
      missing.indexes.push(index);
    } else if (fields[0] && queryScope === 'COLLECTION_GROUP') {
      // A single field is indexed by default in its own collection, but not across a group.
      const { fieldPath, ...mode } = fields[0];
      const indexes = ['COLLECTION', queryScope].map((scope) => ({ queryScope: scope, ...mode }));
      missing.fieldOverrides.push({ collectionGroup, fieldPath, indexes });
    }
  }
  return missing;
}
