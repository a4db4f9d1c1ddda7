import { foldSearchText } from '../../connections/search-text';

/** German, French, Spanish, Portuguese, Italian and Dutch, then Russian, Japanese and Chinese. */
const TRANSLATIONS = {
  Name: [
    'vollständiger Name, Vor- und Nachname, nom, nom complet, nom et prénom, nombre, nombres',
    'nombre completo, nombre y apellidos, nome, nome completo, nome e cognome, naam',
    'volledige naam, ФИО, имя, 氏名, 名前, 姓名',
  ],
  'First name': ['Vorname, prénom, primeiro nome, nome próprio, voornaam, 名'],
  'Middle name': [
    'weitere Vornamen, zweiter Vorname, deuxième prénom, segundo nombre, segundo nome',
    'nome do meio, secondo nome, tussenvoegsel, отчество',
  ],
  'Last name': [
    'Nachname, Familienname, nom de famille, apellido, apellidos, sobrenome, apelido, cognome',
    'achternaam, фамилия, 姓',
  ],
  Company: [
    'Firma, Firmenname, Unternehmen, société, entreprise, nom de l’entreprise, empresa, compañía',
    'organización, organização, azienda, società, bedrijf, bedrijfsnaam, organisatie',
    'компания, организация, 会社, 会社名, 公司',
  ],
  'Job title': [
    'Funktion, poste, fonction, puesto, cargo, função, posizione, ruolo, functie',
    'должность, 役職, 职位',
  ],
  Email: [
    'E-Mail, e-mailadres, courriel, messagerie, correo, correo electrónico, correio eletrónico',
    'posta elettronica, почта, эл. почта, электронная почта, メール, メールアドレス, 邮箱, 电子邮件',
  ],
  Phone: [
    'Tel, Telefon, Telefonnummer, Mobil, Mobiltelefon, Mobilnummer, Handy, Handynummer, téléphone',
    'tél. mobile, téléphone mobile, portable, téléphone portable, teléfono, móvil, teléfono móvil',
    'celular, telefone, telefone celular, telemóvel, cellulare, telefoon, telefoonnummer, mobiel',
    'mobiele telefoon, телефон, мобильный телефон, 電話, 電話番号, 携帯電話, 电话, 手机',
  ],
  Website: ['Webseite, site, site web, page web, sitio web, página web, sito web, webpagina, сайт'],
  Tags: ['Kategorie, Kategorien, étiquettes, etiquetas, categorías, categorie, categorieën, теги'],
  Notes: [
    'Notiz, Notizen, Bemerkung, Bemerkungen, Kommentar, remarques, commentaire, commentaires',
    'notas, comentarios, observaciones, observações, anotações, notities, opmerkingen',
    'заметки, комментарий, メモ, 備考, 备注',
  ],
  Date: ['Datum, date de rencontre, fecha, data, дата, 日付, 日期'],
  Event: ['Veranstaltung, événement, lieu de rencontre, evento, мероприятие, イベント'],
};

/** Connectives, and the words for address, number, work, home and other. */
const QUALIFIER_WORDS = new Set(
  splitWords(
    `de del di do op adresse dirección endereço indirizzo numéro nr geschäftlich privat bureau
    professionnel domicile personnel trabajo particular comercial residencial ufficio lavoro
    abitazione werk thuis weiteres autre otro outro altro principal рабочий домашний`,
  ),
);

const ENGLISH_NAMES_BY_KEY = new Map(
  Object.entries(TRANSLATIONS).flatMap(([englishName, lines]) =>
    lines
      .flatMap((line) => line.split(','))
      .map((name) => [getTranslationKey(name), englishName] as const),
  ),
);

/** Returns "Phone" for "Teléfono del trabajo 2", and `name` itself when it has no translation. */
export function translateColumnName(name: string): string {
  return ENGLISH_NAMES_BY_KEY.get(getTranslationKey(name)) ?? name;
}

function getTranslationKey(name: string): string {
  return splitWords(name)
    .filter((word) => !QUALIFIER_WORDS.has(word))
    .join('');
}

function splitWords(text: string): string[] {
  return foldSearchText(text).match(/\p{L}+/gu) ?? [];
}
