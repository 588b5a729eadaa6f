import { IMPORT_PROBLEMS, type ImportProblemCode } from '@carpool/contract/imports/schemas';
import { catalogue } from '../catalogue';

const problems: Record<ImportProblemCode, string> = IMPORT_PROBLEMS;

export const imports = catalogue({
  en: {
    lead: 'You see what a file would change before anything is imported.',
    places: {
      title: 'Import places',
      format:
        'A spreadsheet (xlsx or CSV) or a GeoJSON file, with one place a row. It needs latitude, longitude and category columns, and may have name, brand, address, phone, hours and services. The export below makes a good template.',
    },
    zones: {
      title: 'Import speed zones',
      format:
        'A GeoJSON file of lines and polygons. Each needs a limit_kmh or maxspeed property, and may have a name.',
    },
    choose: 'Choose a file',
    limits: 'Up to {{megabytes}} MB. Importing a file twice makes no duplicates.',
    refused_one:
      'One problem keeps this file from being imported. Correct it, then choose the file again.',
    refused_other:
      '{{count, number}} problems keep this file from being imported. Correct them, then choose the file again.',
    previewed: 'This is a preview. Nothing has been imported yet.',
    nothingNew: 'This file would change nothing.',
    imported: 'The file is imported. Phones get the changes as soon as they are online.',
    kept_one: 'One row gives way to a later edit or closure made by a person.',
    kept_other: '{{count, number}} rows give way to later edits or closures made by a person.',
    ignored: 'Columns not recognised, and so not read: {{columns}}',
    planned: { added: 'To add', updated: 'To update', unchanged: 'Unchanged' },
    done: { added: 'Added', updated: 'Updated', unchanged: 'Unchanged' },
    apply_one: 'Import 1 change',
    apply_other: 'Import {{count, number}} changes',
    row: 'Row',
    wholeFile: 'File',
    column: 'Column',
    problem: 'Problem',
    readAs: 'Read as',
    effect: 'Effect',
    found: 'Found: {{value}}',
    seeRow: 'See row {{value}}',
    firstOnly: 'The first {{shown, number}} of {{total, number}}.',
    problems,
    export: {
      title: 'Export places',
      explanation:
        'Every open place, in a file that a spreadsheet opens. Correct it there and import it again to change many places at once.',
      label: 'Download the CSV',
      fileName: 'places.csv',
    },
  },
  fr: {
    lead: 'Vous voyez ce qu’un fichier changerait avant de l’importer.',
    places: {
      title: 'Importer des lieux',
      format:
        'Un tableur (xlsx ou CSV) ou un fichier GeoJSON, avec un lieu par ligne. Il faut les colonnes latitude, longitude et catégorie ; nom, enseigne, adresse, téléphone, horaires et services sont facultatifs. L’export ci-dessous fait un bon modèle.',
    },
    zones: {
      title: 'Importer des zones de vitesse',
      format:
        'Un fichier GeoJSON de lignes et de polygones. Chacun doit avoir une propriété limit_kmh ou maxspeed, et peut avoir un nom.',
    },
    choose: 'Choisir un fichier',
    limits: 'Jusqu’à {{megabytes}} Mo. Importer deux fois un fichier ne crée pas de doublon.',
    refused_one:
      'Une erreur empêche d’importer ce fichier. Corrigez-la, puis choisissez-le à nouveau.',
    refused_other:
      '{{count, number}} erreurs empêchent d’importer ce fichier. Corrigez-les, puis choisissez-le à nouveau.',
    previewed: 'Ceci est un aperçu. Rien n’a encore été importé.',
    nothingNew: 'Ce fichier ne changerait rien.',
    imported:
      'Le fichier est importé. Les téléphones reçoivent les changements dès qu’ils sont en ligne.',
    kept_one: 'Une ligne cède la place à une modification ou une fermeture faite depuis à la main.',
    kept_other:
      '{{count, number}} lignes cèdent la place à des modifications ou des fermetures faites depuis à la main.',
    ignored: 'Colonnes non reconnues, donc non lues : {{columns}}',
    planned: { added: 'À ajouter', updated: 'À modifier', unchanged: 'Sans changement' },
    done: { added: 'Ajouts', updated: 'Modifications', unchanged: 'Sans changement' },
    apply_one: 'Importer 1 changement',
    apply_other: 'Importer {{count, number}} changements',
    row: 'Ligne',
    wholeFile: 'Fichier',
    column: 'Colonne',
    problem: 'Erreur',
    readAs: 'Lu comme',
    effect: 'Effet',
    found: 'Trouvé : {{value}}',
    seeRow: 'Voir la ligne {{value}}',
    firstOnly: 'Les {{shown, number}} premières sur {{total, number}}.',
    problems: {
      unreadable_file: 'Ce n’est pas un fichier CSV, xlsx ou GeoJSON lisible',
      old_spreadsheet: 'Enregistrez ce tableur en xlsx ou en CSV, sans mot de passe',
      broken_csv: 'Un guillemet n’est pas refermé',
      broken_json: 'Ce n’est pas du JSON valide',
      not_geojson: 'Une FeatureCollection GeoJSON est attendue',
      wrong_projection: 'Exportez le fichier en WGS 84 (EPSG:4326)',
      empty_file: 'Le fichier n’a aucune ligne',
      file_too_large: 'Le fichier dépasse 32 Mo, ou est trop gros une fois décompressé',
      too_many_rows: 'Le fichier a plus de 100 000 lignes',
      missing_column: 'Cette colonne manque',
      duplicate_column: 'Deux colonnes ont le même sens',
      extra_cells:
        'La ligne a plus de cellules que l’en-tête ; il manque peut-être des guillemets autour d’un séparateur',
      missing_value: 'Il faut une valeur ici',
      invalid_text: 'Le texte est trop long, ou contient un caractère impossible à enregistrer',
      invalid_coordinate: 'Indiquez des degrés, comme 6,3654',
      swapped_coordinates: 'La latitude et la longitude semblent inversées',
      outside_countries: 'La position est hors du Bénin et du Togo',
      unknown_category: 'Indiquez carburant, lavage, gaz, garage ou autre',
      unknown_service: 'Indiquez essence, gasoil, gaz, lavage, gonflage ou autre',
      invalid_phone: 'Indiquez un seul numéro du Bénin ou du Togo',
      invalid_hours:
        'Indiquez des horaires comme « Lun-Ven 06:00-22:00; Sam 08:00-12:00 » ou « 24/7 »',
      invalid_geometry: 'La géométrie manque, est mal formée ou n’est pas du bon type',
      invalid_limit: 'Indiquez une limite de vitesse en km/h',
      duplicate_row: 'Une ligne précédente décrit la même chose autrement',
    },
    export: {
      title: 'Exporter les lieux',
      explanation:
        'Tous les lieux ouverts, dans un fichier qu’un tableur sait ouvrir. Corrigez-le puis réimportez-le pour modifier beaucoup de lieux d’un coup.',
      label: 'Télécharger le CSV',
      fileName: 'lieux.csv',
    },
  },
});
