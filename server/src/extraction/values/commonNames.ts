import {normalizeText} from '../../../../domain/text';

const GIVEN_NAMES = `
Adão Adriana Adriano Alberto Alessandra Alexandre Alice Aline Álvaro Amanda Amélia Ana Anderson
André Andréa Andréia Ângela Angélica Ângelo Antônia Antônio Aparecida Arthur Artur Augusto Bárbara
Beatriz Benedita Benedito Benício Bernardo Bianca Bruna Bruno Caio Camila Cândida Carla Carlos
Carolina Caroline Cássia Cássio Catarina Cauã Cecília Célia Célio Celso César Cícero Cíntia Clara
Cláudia Cláudio Cléber Cristiane Cristiano Cristina Cristóvão Daniel Daniela Daniele Danilo Davi
David Débora Denise Diego Diogo Douglas Edson Eduarda Eduardo Elaine Eliana Eliane Elias Elisa
Elisângela Emília Emílio Enzo Érica Estêvão Eugênio Fabiana Fabiano Fábio Fabrício Fátima Felipe
Fernanda Fernando Filipe Flávia Flávio Francisca Francisco Gabriel Gabriela Geraldo Gilberto Giovana
Giovanna Glória Graça Guilherme Gustavo Heitor Helena Hélio Heloísa Henrique Hugo Igor Inácio Inês
Irene Íris Isabel Isabela Isabella Isadora Ítalo Ivone Janaína Jaqueline Jéssica Joana João Joaquim
Jorge José Josefa Josué Júlia Juliana Juliano Júlio Kátia Laís Larissa Laura Lázaro Leandro Leonardo
Letícia Lídia Lígia Lívia Lorena Lourenço Luana Lucas Lúcia Luciana Luciano Lúcio Luís Luísa Luiz
Luiza Luzia Manoel Manuel Manuela Marcela Marcelo Márcia Márcio Marco Marcos Maria Mariana Marília
Marina Mário Marlene Marta Mateus Matheus Maurício Mauro Michele Miguel Moisés Mônica Murilo Natália
Nelson Nícolas Otávio Patrícia Paula Paulo Pedro Priscila Rafael Rafaela Raimunda Raimundo Raquel
Regina Renan Renata Renato Ricardo Rita Roberta Roberto Rodrigo Rogério Rômulo Ronaldo Rosa Rosana
Rosângela Rubens Sabrina Samuel Sandra Sara Sebastiana Sebastião Sérgio Sílvia Sílvio Simone Sofia
Sônia Sophia Sueli Tânia Tatiana Teresa Tereza Terezinha Thaís Thiago Tiago Tomás Valentina Valéria
Vanessa Vânia Vera Verônica Vicente Victor Vinícius Virgínia Vítor Vitória Viviane Wagner Wilson`;

const SURNAMES = `
da das de do dos Abreu Aguiar Albuquerque Alcântara Almeida Alves Amaral Amorim Andrade Antunes
Aragão Araújo Assis Assunção Ávila Azevedo Barbosa Barreto Barros Bastos Batista Bezerra Borges Braga
Bragança Brandão Brito Bueno Cabral Câmara Camargo Campos Cardoso Carneiro Carvalho Castro Cavalcante
Cavalcanti Chaves Coelho Conceição Cordeiro Corrêa Correia Costa Coutinho Cruz Cunha Dantas Dias
Duarte Falcão Faria Farias Félix Fernandes Ferreira Figueiredo Filho Fogaça Fonseca França Franco
Freire Freitas Furtado Galvão Garcia Góes Gomes Gonçalves Guedes Guimarães Gusmão Jesus Júnior Leal
Leão Leite Lemos Lima Lopes Macedo Machado Maciel Magalhães Maia Marques Martins Matos Mattos
Medeiros Mello Melo Mendes Mendonça Menezes Miranda Monteiro Moraes Morais Moreira Mota Moura
Nascimento Neto Neves Nóbrega Nogueira Nunes Oliveira Pacheco Paiva Paixão Peçanha Peixoto Pereira
Pinheiro Pinto Pires Prado Queiroz Ramos Reis Resende Rezende Ribeiro Rocha Rodrigues Romão Rosário Sá
Sales Sampaio Santana Santos Silva Silveira Simão Simões Siqueira Soares Sousa Souza Tavares Teixeira
Toledo Torres Valadão Vargas Vasconcelos Viana Vieira Xavier`;

/** Common Brazilian given names and surnames in lowercase, keyed by their spelling without diacritics. */
export const COMMON_NAMES = new Map(
  `${GIVEN_NAMES} ${SURNAMES}`
    .trim()
    .split(/\s+/)
    .map(name => [normalizeText(name), name.toLowerCase()]),
);
