export const COMPANIES = [
  {name: 'Horizonte Ltda', taxId: '11.222.333/0001-81'},
  {name: 'Horizonte Diagnósticos', taxId: '12.ABC.345/01DE-35'},
];

const CONSULTATION = {
  procedureCode: '10101012',
  description: 'Consulta em consultório',
  price: 18_000,
};
const ELECTROCARDIOGRAM = {
  procedureCode: '40101010',
  description: 'Eletrocardiograma',
  price: 5000,
};
const ECHOCARDIOGRAM = {
  procedureCode: '40901106',
  description: 'Ecocardiograma',
  price: 61_200,
};
const STRESS_TEST = {
  procedureCode: '40101037',
  description: 'Teste ergométrico',
  price: 32_000,
};
const PHYSIOTHERAPY = {
  procedureCode: '20103484',
  description: 'Fisioterapia',
  price: 9650,
};
const KNEE_X_RAY = {
  procedureCode: '40804054',
  description: 'Radiografia de joelho',
  price: 7840,
};
const ULTRASOUND = {
  procedureCode: '40901122',
  description: 'Ultrassom de abdome total',
  price: 27_500,
};
const ENDOSCOPY = {
  procedureCode: '40201120',
  description: 'Endoscopia digestiva alta',
  price: 84_000,
};
const COLONOSCOPY = {
  procedureCode: '40201082',
  description: 'Colonoscopia',
  price: 124_000,
};

/** Each entry of `visits` lists the procedures of one kind of guide. */
export const DOCTORS = [
  {
    name: 'Dra. Helena Matos',
    registryNumber: 'CRM-SP 104233',
    specialty: 'Cardiologia',
    companyIndex: 0,
    visits: [
      [CONSULTATION],
      [CONSULTATION, ELECTROCARDIOGRAM],
      [ECHOCARDIOGRAM],
      [CONSULTATION, STRESS_TEST],
    ],
  },
  {
    name: 'Dr. Marcos Tavares',
    registryNumber: 'CRM-SP 98710',
    specialty: 'Ortopedia',
    companyIndex: 0,
    visits: [[CONSULTATION], [CONSULTATION, KNEE_X_RAY], [PHYSIOTHERAPY]],
  },
  {
    name: 'Dra. Lívia Sampaio',
    registryNumber: 'CRM-SP 151902',
    specialty: 'Clínica médica',
    companyIndex: 0,
    visits: [[CONSULTATION]],
  },
  {
    name: 'Dr. Sérgio Nakamura',
    registryNumber: 'CRM-SP 87455',
    specialty: 'Gastroenterologia',
    companyIndex: 1,
    visits: [[CONSULTATION], [CONSULTATION], [ENDOSCOPY], [COLONOSCOPY]],
  },
  {
    name: 'Dra. Inês Barreto',
    registryNumber: 'CRM-SP 132068',
    specialty: 'Radiologia',
    companyIndex: 1,
    visits: [[ULTRASOUND], [KNEE_X_RAY]],
  },
];

/** `daysToPay` is the payer's actual delay, and `statementWeekday` runs from 1 (Monday) to 5. */
export const PAYERS = [
  {
    payerName: 'Vitalis Saúde',
    payerCode: '412345',
    paymentTermDays: 30,
    disputeTermDays: 30,
    daysToPay: 29,
    statementWeekday: 1,
    rejectionProbability: 0.07,
    priceFactor: 1,
    firstNumber: 203_100,
    weight: 7,
  },
  {
    payerName: 'Aurora Med',
    payerCode: '358201',
    paymentTermDays: 45,
    disputeTermDays: 30,
    daysToPay: 67,
    statementWeekday: 2,
    rejectionProbability: 0.2,
    priceFactor: 1.08,
    firstNumber: 771_400,
    weight: 5,
  },
  {
    payerName: 'Sanare',
    payerCode: '309876',
    paymentTermDays: 30,
    disputeTermDays: 60,
    daysToPay: 36,
    statementWeekday: 3,
    rejectionProbability: 0.12,
    priceFactor: 0.92,
    firstNumber: 87_200,
    weight: 4,
  },
  {
    payerName: 'MedSul',
    payerCode: '420017',
    paymentTermDays: 60,
    disputeTermDays: 45,
    daysToPay: 54,
    statementWeekday: 4,
    rejectionProbability: 0.25,
    priceFactor: 0.85,
    firstNumber: 54_600,
    weight: 2,
  },
  {
    payerName: 'Prisma',
    payerCode: '333689',
    paymentTermDays: 30,
    disputeTermDays: 90,
    daysToPay: 22,
    statementWeekday: 5,
    rejectionProbability: 0.04,
    priceFactor: 1.2,
    firstNumber: 9100,
    weight: 2,
  },
];

export const REASONS = [
  {text: '1705 - Valor acima da tabela contratada', weight: 6},
  {text: '1402 - Sem autorização prévia', weight: 4},
  {text: '1702 - Cobrado duas vezes', weight: 2},
  {text: '1001 - Carteira não reconhecida', weight: 2},
  {text: '3040 - Fora das regras do contrato', weight: 1},
  {text: 'Enviada depois do prazo', weight: 1},
];

export const FIRST_NAMES =
  'Marina João Conceição Otávio Luíza Rafael Beatriz Tiago André Sofia Paulo Cecília Vinícius Amanda Davi Letícia Márcio Isabel Renato Cláudia'.split(
    ' ',
  );
export const LAST_NAMES =
  'Lopes Araújo Ferreira Nunes Campos Gonçalves Simões Moreira Figueiredo Andrade Teixeira Duarte Brandão Carvalho Peixoto Magalhães Rocha Siqueira'.split(
    ' ',
  );
