import { dropDatabasesNamed } from './database.js';

export default function dropTestDatabases() {
  return dropDatabasesNamed(process.env.TEMPLATE_DATABASE);
}
