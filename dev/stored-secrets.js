// What opens the databases in server/test/stored/formats. They are never remade, so these stay.
export const PASSWORD = 'kept from release to release';
export const SECRET_KEY = 'the stored databases hold only made-up records';
