import { dropDatabasesNamed } from '../harness/databases.js';

export default function dropTestDatabases() {
  return dropDatabasesNamed(process.env.TEMPLATE_DATABASE);
}
