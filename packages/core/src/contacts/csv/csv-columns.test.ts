import { expect, it } from 'vitest';
import { parseContactFile } from '../parse-contact-file';

const parseContact = (...lines: string[]) =>
  parseContactFile(Buffer.from(lines.join('\n'))).contacts[0];

it.each([
  ['German', 'Vollständiger Name;Unternehmen;Telefon geschäftlich;E-Mail privat;Bemerkungen'],
  ['French', 'Nom complet;Nom de l’entreprise;Tél. mobile;Adresse de messagerie 2;Remarques'],
  ['Spanish', 'Nombre;Compañía;Teléfono del trabajo;Dirección de correo electrónico;Notas'],
  ['Portuguese', 'Nome;Empresa;Telemóvel;Endereço de e-mail;Observações'],
  ['Italian', 'Nome e cognome;Azienda;Cellulare;Indirizzo e-mail;Note'],
  ['Dutch', 'NAAM;BEDRIJF;TELEFOONNUMMER;E-MAILADRES;OPMERKINGEN'],
  ['Russian', 'ФИО;Компания;Мобильный телефон;Эл. почта;Заметки'],
  ['Japanese', '氏名;会社名;電話番号;メールアドレス;備考'],
  ['bilingual', '姓名 Name;公司 Company;电话 Phone;邮箱 Email;备注 Notes'],
  ['HubSpot', 'Name;Associated Company;Mobile Phone Number;Email;Notes'],
  ['Salesforce', 'Full Name;Account Name;Phone;Email;Description'],
  [
    'Pipedrive',
    'Person - Name;Person - Organization;Person - Phone - Mobile;Person - Email - Work;Note',
  ],
])('reads %s column names', (_source, header) => {
  expect(parseContact(header, 'Ivo Tarn;Tessel;555 0100;ivo@example.com;Tea')).toMatchObject({
    displayName: 'Ivo Tarn',
    company: 'Tessel',
    phones: ['555 0100'],
    emails: ['ivo@example.com'],
    notes: 'Tea',
  });
});

it.each([
  ['Voornaam;Tussenvoegsel;Achternaam', 'Jan;van;Dijk', 'Jan van Dijk'],
  ['Nombre;Segundo nombre;Apellidos', 'José;Luis;García', 'José Luis García'],
  ['Prénom;Deuxième prénom;Nom', 'René;Paul;Dubois', 'René Paul Dubois'],
  ['First Name;Last Name', '太郎;山田', '山田 太郎'],
])('joins the name parts in %s', (header, row, expectedName) => {
  expect(parseContact(header, row)?.displayName).toBe(expectedName);
});

it('keeps a first name that is a substring of the last name', () => {
  expect(parseContact('Vorname;Name', 'Jan;Jansen')?.displayName).toBe('Jan Jansen');
});

it('prefers Company to Account Name', () => {
  expect(parseContact('Name,Account Name,Company', 'Ivo,ivo84,Tessel')?.company).toBe('Tessel');
});

it.each([' ', ' / '])('splits email addresses at %j', (separator) => {
  const emails = ['a@example.com', 'b@example.com'];
  expect(parseContact('Name,Email', `Ivo,${emails.join(separator)}`)?.emails).toEqual(emails);
});
