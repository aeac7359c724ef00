import type {capture as english} from '../en/capture';

export const capture: typeof english = {
  capture: {
    manual: 'Digitar',
    manualHint: 'Preencha os dados da guia',
    photograph: 'Fotografar',
    photographHint: 'O app lê a guia impressa para você',
    title: 'Fotografar guia',
    framingHint: 'Apoie a guia e enquadre-a na moldura.',
    orientationHint: 'Gire o celular se a guia for horizontal.',
    takePhoto: 'Tirar foto',
    gallery: 'Galeria',
    torchOn: 'Ligar a lanterna',
    torchOff: 'Desligar a lanterna',
    openSettings: 'Abrir configurações',
    uploading: 'Enviando a foto…',
    extracting: 'Lendo a guia…',
    waitHint: 'Costuma levar alguns segundos.',
    uploadFailed: 'A foto não foi enviada',
    denied: {
      title: 'Sem acesso à câmera',
      message:
        'O Guiara precisa da câmera para fotografar a guia e ler os dados dela. Permita o acesso nas configurações, escolha uma foto da galeria ou digite a guia.',
    },
    unavailable: {
      title: 'Câmera indisponível',
      message:
        'Este aparelho não tem câmera, ou ela está em uso por outro app. Escolha uma foto da galeria ou digite a guia.',
    },
    offline: {
      title: 'A leitura da foto precisa de conexão',
      message: 'Você pode digitar a guia agora e salvá-la como rascunho.',
    },
    galleryDenied: {
      title: 'Sem acesso às fotos',
      message:
        'Permita o acesso às fotos nas configurações para escolher uma guia da galeria.',
    },
  },
  photo: {
    title: 'Foto da guia',
    view: 'Ver',
    viewPhoto: 'Ver foto',
    rotate: 'Girar',
    zoomIn: 'Ampliar',
    zoomOut: 'Reduzir',
    fillFromPhoto: 'Preencher com uma foto',
    attached: 'Há uma foto anexada.',
    readFailed: 'Não foi possível ler; preencha manualmente',
    read: 'Lida da sua foto. Revise antes de salvar.',
    checkFields_one: 'Lida da sua foto. Confira {{count}} campo.',
    checkFields_other: 'Lida da sua foto. Confira {{count}} campos.',
    lowConfidence: 'Difícil de ler. Compare com a foto.',
    incompleteItem: 'Lido em parte. Toque para completar.',
    unread: 'Não foi lido na foto.',
    unrecognized: 'Na foto: {{name}}',
  },
};
