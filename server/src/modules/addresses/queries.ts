import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.ts';
import type { Address, PostalAddress } from './schemas.ts';

const POSTAL_COLUMNS = sql`full_name, line1, line2, city, postcode`;

export function selectAddresses(
  database: Database,
  userId: string,
): Promise<Address[]> {
  return queryRows(
    database,
    sql`SELECT id, ${POSTAL_COLUMNS} FROM addresses WHERE user_id = ${userId} ORDER BY id DESC`,
  );
}

export function selectPostalAddress(
  database: Database,
  userId: string,
  addressId: string,
): Promise<PostalAddress | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${POSTAL_COLUMNS} FROM addresses WHERE id = ${addressId} AND user_id = ${userId}`,
  );
}

export function insertAddress(
  database: Database,
  userId: string,
  { fullName, line1, line2, city, postcode }: PostalAddress,
): Promise<Address> {
  return queryRow(
    database,
    sql`
      INSERT INTO addresses (user_id, ${POSTAL_COLUMNS})
      VALUES (${userId}, ${fullName}, ${line1}, ${line2}, ${city}, ${postcode})
      RETURNING id, ${POSTAL_COLUMNS}
    `,
  );
}

export function updateAddress(
  database: Database,
  userId: string,
  { id, fullName, line1, line2, city, postcode }: Address,
): Promise<Address | undefined> {
  return queryOptionalRow(
    database,
    sql`
      UPDATE addresses
      SET (${POSTAL_COLUMNS}) = (${fullName}, ${line1}, ${line2}, ${city}, ${postcode})
      WHERE id = ${id} AND user_id = ${userId}
      RETURNING id, ${POSTAL_COLUMNS}
    `,
  );
}

export function deleteAddress(
  database: Database,
  userId: string,
  addressId: string,
): Promise<number> {
  return executeStatement(
    database,
    sql`DELETE FROM addresses WHERE id = ${addressId} AND user_id = ${userId}`,
  );
}
