import type {Vocabulary} from './vocabulary';

export const ENGLISH_VOCABULARY: Vocabulary = {
  isBrazilian: false,
  definitions: [
    [
      0,
      'Guide number|Guide no.|Guide|Claim number|Claim no.|Claim ID|Claim|Number',
      'number',
    ],
    [
      0,
      'Payer number|Payer guide number|Payer claim number|Authorization number',
      'payerNumber',
    ],
    [
      0,
      'Payer|Payer name|Agreement|Health plan|Insurer|Insurance|Insurance company',
      'payerName',
    ],
    [0, 'ANS|ANS registry|Payer code|Payer ID', 'ansRegistry'],
    [
      0,
      "Patient|Patient name|Patient's name|Member name|Beneficiary|Name",
      'patientName',
    ],
    [
      0,
      'Card|Card number|Card no.|Patient card|Patient card number',
      'patientCard',
    ],
    [
      0,
      'Member ID|Member number|Member no.|Policy number|Insurance ID',
      'patientCard',
    ],
    [
      0,
      'Doctor|Doctor name|Physician|Physician name|Attending physician|Rendering provider',
      'doctorName',
    ],
    [
      0,
      'CRM|Registry|Registry number|Doctor registry|License|License number|License no.|NPI',
      'doctorRegistry',
    ],
    [
      0,
      'Service date|Date of service|Visit date|Date of visit|Date',
      'serviceDate',
    ],
    [0, 'Code|Procedure code|Service code|CPT|CPT code', 'procedureCode'],
    [0, 'Description|Procedure|Service|Description of service', 'description'],
    [0, 'Quantity|Qty|Units', 'quantity'],
    [0, 'Unit price|Price|Unit cost|Fee|Rate', 'unitPrice'],
    [0, 'Total|Amount|Line total|Charges', 'itemTotal'],
    [0, 'Subtotal', 'procedureTotal'],
    [
      0,
      'Grand total|Total due|Total billed|Total charges|Total amount|Guide total',
      'guideTotal',
    ],
    [0, 'Signature|Notes|Remarks', 'tableEnd'],
    [
      0,
      'Date of birth|Birth date|Issue date|Due date|Valid until|Address|Phone|Phone number',
    ],
    [
      0,
      'Referring doctor|Referring physician|Provider|Clinic|Company|Diagnosis|Group number',
    ],
  ],
};

export const PORTUGUESE_VOCABULARY: Vocabulary = {
  isBrazilian: true,
  definitions: [
    [0, 'Número da guia|Nº da guia|Guia nº|Guia', 'number'],
    [0, 'Convênio|Operadora|Plano de saúde', 'payerName'],
    [0, 'Registro ANS|ANS', 'ansRegistry'],
    [0, 'Paciente|Nome do paciente|Beneficiário|Nome', 'patientName'],
    [0, 'Carteira|Carteirinha|Número da carteira', 'patientCard'],
    [0, 'Médico|Nome do médico|Profissional|Médico executante', 'doctorName'],
    [0, 'CRM', 'doctorRegistry'],
    [0, 'Data do atendimento|Data', 'serviceDate'],
    [0, 'Código|Código TUSS', 'procedureCode'],
    [0, 'Descrição|Procedimento', 'description'],
    [0, 'Quantidade|Qtde.|Qtd.', 'quantity'],
    [0, 'Valor unitário|Valor unit.|Valor', 'unitPrice'],
    [0, 'Total|Valor total', 'itemTotal'],
    [0, 'Total geral', 'guideTotal'],
    [0, 'Assinatura|Observações', 'tableEnd'],
    [
      0,
      'Data de nascimento|Data de emissão|Validade|Médico solicitante|Endereço',
    ],
  ],
};
